import { StartupError } from './config.js';

/** Runs a command's work. A problem that the operator can fix is printed as its message alone. */
export async function command(work) {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** A terminal signals npm and its child alike, and npm passes its signal on, so one stop can arrive twice. */
export function closeOnSignal(close) {
  let closing;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (closing ??= close()));
}
