import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = path.join(ROOT, 'app');

/** Runs a program to its end and throws if it fails. Its output goes to `onOutput`, or else to the terminal. */
export async function run(program, args, { cwd = ROOT, env, onOutput } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    // On Windows npm is a batch file.
    shell: process.platform === 'win32' && program === 'npm',
  });
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', onOutput);
  const [code, signal] = await once(child, 'close');
  if (code !== 0)
    throw new Error(`${path.basename(program)} ${args.slice(0, 2).join(' ')} ended with ${code ?? signal}`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs the command that an installed package offers under its own name. */
export function runPackage(name, args, options) {
  const require = createRequire(path.join(APP, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return runNode([path.join(path.dirname(manifest), bin[name] ?? bin), ...args], options);
}

export const runExpo = (args, { env, ...options } = {}) =>
  runPackage('expo', args, { cwd: APP, ...options, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
