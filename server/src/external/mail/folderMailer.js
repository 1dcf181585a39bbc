import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import nodemailer from 'nodemailer';
import { durableFolder } from '../media/durableFolder.js';
import { scratchFolder } from '../media/scratch.js';
import { compose } from './compose.js';

/** Saves each message as one `.eml` file in `DATA_DIR/mail`. Names sort in the order of writing. */
export function folderMailer({ dataDir, mailFrom }) {
  const transport = nodemailer.createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const folder = durableFolder(join(dataDir, 'mail'), scratchFolder({ dataDir }));
  return {
    leavesServer: false,
    async send(message) {
      const { messageId, message: bytes } = await transport.sendMail(compose(mailFrom, message));
      await folder.write(`${new Date().toISOString().replaceAll(':', '')}-${randomUUID()}.eml`, bytes);
      return { messageId, refused: [] };
    },
    close: () => transport.close(),
  };
}
