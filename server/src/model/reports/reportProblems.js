// What a manager is told. No text here names an address: those are on the delivery rows.
const TEXTS = {
  no_client: 'The site has no client yet. Give it one, and the report will be sent',
  no_emails: 'The client has no report emails. Add one, then resend the report',
  refused: 'The report could not be delivered to every address. Check the report emails, then resend it',
  retrying: 'The mail server has not taken the report yet. It will be tried again',
  mail_quota: 'The company has sent all the mail that it may for now. The report will be sent later',
  render_failed: 'The PDF could not be made. Resend the report to try again',
};

export const reportProblem = (code) => ({ code, message: TEXTS[code] });
