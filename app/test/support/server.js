import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { connectTo } from './remote';

/** The real server, in a process of its own, for the tests of one file. Its members appear once they start. */
export function serverForTests(options = {}) {
  const server = {};
  let child;

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'serverProcess.mjs'), { execArgv: [] });
    Object.assign(server, await connectTo(child)(options));
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
