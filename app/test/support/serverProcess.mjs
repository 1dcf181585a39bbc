// The other end of remote.js. Handle 0 starts the server.
import { createFirm } from '../../../e2e/support/firm.js';
import { lastCodeFor } from '../../../server/test/support/people.js';
import { startTestServer } from '../../../server/test/support/testServer.js';

async function start(options) {
  const server = await startTestServer(options);
  process.once('disconnect', () => server.close().finally(() => process.exit()));
  return {
    url: server.url,
    clock: server.clock,
    anonymous: server.anonymous,
    mail: () => server.mail,
    codeFor: (email) => lastCodeFor(server, email),
    runJobs: () => server.runJobs(),
    restart: async () => void (await server.restart()),
    createFirm: (firmOptions) => createFirm(server, firmOptions),
  };
}

const functions = [start];

function pack(key, value) {
  if (this[key] instanceof Uint8Array) return { $bytes: Buffer.from(this[key]).toString('base64') };
  return typeof value === 'function' ? { $handle: functions.push(value.bind(this)) - 1 } : value;
}

const unpack = (_key, value) => (value?.$handle === undefined ? value : functions[value.$handle]);

process.on('message', async ({ id, handle, json }) => {
  try {
    const result = await functions[handle](...JSON.parse(json, unpack));
    process.send({ id, json: JSON.stringify({ result }, pack) });
  } catch (error) {
    process.send({ id, error: { ...error, message: error.message } });
  }
});
