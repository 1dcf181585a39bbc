import { clientForm } from '@proof/domain/schemas/client';
import { email, list } from '@proof/domain/schemas/fields';
import { MOST_REPORT_EMAILS } from '@proof/domain/limits';

// Repeats stay in the list, so that an error lands on its own row. The server drops them.
const schema = clientForm.shape({ reportEmails: list(email().required(), MOST_REPORT_EMAILS) });

function toBody({ reportEmails, ...client }) {
  const lastFilled = reportEmails.findLastIndex((address) => address.trim() !== '');
  return { ...client, reportEmails: reportEmails.slice(0, Math.max(lastFilled, 0) + 1) };
}

/** The form's props for a client. It always has a row for a report address. */
export const clientValues = ({ name = '', reportEmails = [], portalEmail }) => ({
  schema,
  toBody,
  initialValues: { name, reportEmails: reportEmails.length > 0 ? reportEmails : [''], portalEmail: portalEmail ?? '' },
});
