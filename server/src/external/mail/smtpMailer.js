import nodemailer from 'nodemailer';
import { compose } from './compose.js';
import { refusalsOf } from './failures.js';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };

export function smtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ ...TIMEOUTS, url: smtpUrl });
  return {
    leavesServer: true,
    async send(message) {
      const result = await transport.sendMail(compose(mailFrom, message));
      return { messageId: result.messageId, refused: refusalsOf(result, [message.deliverTo ?? message.to].flat()) };
    },
    close: () => transport.close(),
  };
}
