import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { systemClock } from '../../src/clock.js';
import { eventually } from './eventually.js';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));
const LONGEST_STOP_MS = 60_000;

/**
 * The server as `npm run serve` runs it, in a process of its own and with these settings only. It can stand in for a
 * test server: its `mail` is what `smtp` received, or else the sign-in codes that it printed.
 */
export async function startServerProcess(settings, { smtp, wrapper = [], nodeOptions = [] } = {}) {
  const [program, ...args] = [...wrapper, process.execPath, ...nodeOptions, MAIN];
  const child = spawn(program, args, { env: { PATH: process.env.PATH, PORT: '0', SMTP_URL: smtp?.url, ...settings } });
  const ended = once(child, 'close').then(([code, signal]) => code ?? signal);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));

  let hasEnded = false;
  ended.then(() => (hasEnded = true));
  const address = () => /running at (\S+)\n/.exec(output)?.[1];
  await eventually(() => address() || hasEnded).catch(() => child.kill('SIGKILL') && ended);
  if (hasEnded) throw new Error(`The server ended with ${await ended}: ${output}`);

  return {
    url: address(),
    pid: child.pid,
    clock: systemClock,
    output: () => output,
    get mail() {
      if (smtp) return smtp.messages.map(({ recipients, subject }) => ({ to: recipients[0], subject }));
      return [...output.matchAll(/code for (\S+): (\d{6})/g)].map(([, to, code]) => ({ to, subject: `${code} ` }));
    },
    /** Resolves with the exit code, or the signal that ended it. One that will not stop is killed. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      const deadline = setTimeout(() => child.kill('SIGKILL'), LONGEST_STOP_MS);
      return ended.finally(() => clearTimeout(deadline));
    },
  };
}
