import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { startSmtpListener } from './smtpListener.js';
import { startTestServer } from './testServer.js';
import { firmWithSite, visitUnderway } from './underway.js';

/** A server that mails to a real listener, for the tests of one file. */
export async function mailedReports() {
  const smtp = await startSmtpListener();
  const server = await startTestServer({ now: '2030-03-04T09:00:00Z', smtpUrl: smtp.url });
  after(async () => {
    await server.close();
    await smtp.close();
  });

  /** A visit under way, for a client with a report address for each name. */
  async function setUp(names = ['anna', 'bert']) {
    const emails = names.map((name) => `${name}@${randomUUID()}.example.com`);
    const firm = await firmWithSite(server, { client: { reportEmails: emails } });
    const visit = await visitUnderway(server, firm);
    async function deliveries() {
      const { items } = await firm.owner.get(`${visit.path}/deliveries`);
      return items.sort((a, b) => a.to[0].localeCompare(b.to[0]));
    }
    const statuses = async () => (await deliveries()).map(({ status }) => status);
    return { ...firm, firm, emails, visit, deliveries, statuses };
  }

  const mailsOf = (visit) => smtp.messages.filter(({ text }) => text.includes(visit.id));
  return { server, smtp, setUp, mailsOf };
}

export async function reportState(visit) {
  const { reportStatus, reportErrorCode } = await visit.settled();
  return [reportStatus, reportErrorCode];
}
