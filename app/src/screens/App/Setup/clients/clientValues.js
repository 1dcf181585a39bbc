import { clientForm } from '@proof/domain/schemas/client';
import { email, list } from '@proof/domain/schemas/fields';
import { MOST_REPORT_EMAILS } from '@proof/domain/limits';
import { withoutBlankEnd } from '../../../../helpers/withoutBlankEnd';

// Repeats stay in the list, so that an error lands on its own row. The server drops them.
const schema = clientForm.shape({ reportEmails: list(email().required(), MOST_REPORT_EMAILS) });

const toBody = (client) => ({ ...client, reportEmails: withoutBlankEnd(client.reportEmails) });

/** The form's props for a client. It always has a row for a report address. */
export const clientValues = ({ name = '', reportEmails = [], portalEmail }) => ({
  schema,
  toBody,
  initialValues: { name, reportEmails: reportEmails.length > 0 ? reportEmails : [''], portalEmail: portalEmail ?? '' },
});
