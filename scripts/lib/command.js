import { StartupError } from '../../server/src/config.js';

/** Runs a script's work. A problem that the operator can fix is printed as its message alone. */
export async function command(work) {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
