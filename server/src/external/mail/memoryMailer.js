import { randomUUID } from 'node:crypto';

/** The stand-in for the demo and for tests. Messages collect in `sent`, and go to `onSend`. */
export function memoryMailer({ onSend = () => {} } = {}) {
  const sent = [];
  return {
    sent,
    leavesServer: false,
    async send({ messageId = `<${randomUUID()}@localhost>`, ...content }) {
      const message = { ...content, messageId };
      sent.push(message);
      onSend(message);
      return { messageId, refused: [] };
    },
    close() {},
  };
}
