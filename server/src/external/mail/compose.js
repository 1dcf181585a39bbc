import addressparser from 'nodemailer/lib/addressparser';

// Given as text, an address with a comma in it would become two recipients.
const mailbox = (address) => ({ name: '', address });

export const senderOf = (mailFrom) => addressparser(mailFrom)[0];

/** Our message as nodemailer takes it. `deliverTo` narrows who gets it, without changing the To header. */
export function compose(mailFrom, { to, deliverTo = to, fromName, replyTo, ...content }) {
  const sender = senderOf(mailFrom);
  return {
    ...content,
    from: { name: fromName ?? sender.name, address: sender.address },
    to: [to].flat().map(mailbox),
    replyTo: replyTo ? mailbox(replyTo) : undefined,
    envelope: { from: sender.address, to: [deliverTo].flat().map(mailbox) },
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}
