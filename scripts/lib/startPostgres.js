import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './findProgram.js';
import { freePort } from './freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  );
  return initdb && path.dirname(initdb);
}

// PostgreSQL refuses to run as root.
function unprivileged() {
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : null;
}

/** A throwaway PostgreSQL on loopback, for tests and benchmarks. `durable` keeps its syncs to disk on. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const home = await mkdtemp(path.join(os.tmpdir(), 'proof-postgres-'));
  const owner = unprivileged();
  if (owner) await chown(home, owner.uid, owner.gid);
  const run = (program, ...args) =>
    promisify(execFile)(path.join(programs, program), ['-D', 'data', ...args], { cwd: home, ...owner });

  const password = randomUUID();
  await writeFile(path.join(home, 'password'), password);
  await run(
    'initdb',
    '-U',
    'proof',
    '--pwfile=password',
    '--auth=password',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=400 -c fsync=${durable}`;
  const resume = () => run('pg_ctl', '--wait', '--log=log', '-o', options, 'start');
  const crash = () => run('pg_ctl', '--wait', '--mode=immediate', 'stop');
  await resume();

  return {
    url: `postgres://proof:${password}@127.0.0.1:${port}/postgres`,
    crash,
    resume,
    async stop() {
      await crash();
      await rm(home, { recursive: true });
    },
  };
}
