// The other end of remote.js. Handle 0 starts the server.
import { createFirm } from '../../../e2e/support/firm.js';
import { lastCodeFor } from '../../../server/test/support/people.js';
import { readPdf } from '../../../server/test/support/readPdf.js';
import { startSmtpListener } from '../../../server/test/support/smtpListener.js';
import { startTestServer } from '../../../server/test/support/testServer.js';

const summaryOf = ({ recipients, subject, text, attachments }) => ({
  ...{ recipients, subject, text },
  attachments: attachments.map(({ filename, content }) => ({ filename, content })),
});

async function describePdf(base64) {
  const { images, ...pdf } = await readPdf(Buffer.from(base64, 'base64'));
  return { ...pdf, images: images.map(({ width, height }) => ({ width, height })) };
}

/** With `smtp`, mail goes to a real listener, which `inbox` reads. */
async function start({ smtp, ...options }) {
  const listener = smtp ? await startSmtpListener() : null;
  const server = await startTestServer({ smtpUrl: listener?.url, ...options });
  process.once('disconnect', () => server.close().finally(() => process.exit()));
  return {
    url: server.url,
    clock: server.clock,
    anonymous: server.anonymous,
    mail: () => server.mail,
    inbox: () => listener.messages.map(summaryOf),
    readPdf: describePdf,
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
