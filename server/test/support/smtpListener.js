import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

async function listen(listener, port) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo({ address }, _session, answer) {
      if (listener.hangs) return;
      const responseCode = listener.refusals.get(address);
      answer(responseCode && Object.assign(new Error(`${address} is not taking mail`), { responseCode }));
    },
    onData(stream, { envelope }, answer) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        listener.messages.push({ ...message, recipients });
        answer();
      }, answer);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  return server;
}

/**
 * A real SMTP server on loopback. `messages` holds mailparser's reading of each one, plus the envelope's
 * `recipients`. `refusals` maps an address to the code that it is refused with; while `hangs`, nothing is answered.
 */
export async function startSmtpListener() {
  const listener = { messages: [], refusals: new Map(), hangs: false };
  let server = await listen(listener, 0);
  const { port } = server.server.address();

  return Object.assign(listener, {
    url: `smtp://127.0.0.1:${port}`,
    /** The first message that passes the test, once it has come. */
    waitFor: (test) => eventually(() => listener.messages.find(test)),
    close: () => new Promise((resolve) => server.close(resolve)),
    /** Listens again on the same port, after `close`. */
    reopen: async () => void (server = await listen(listener, port)),
  });
}
