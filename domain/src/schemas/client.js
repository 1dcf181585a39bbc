import { MOST_REPORT_EMAILS } from '../limits.js';
import { email, id, record, text, uniqueList } from './fields.js';
import { LONGEST } from './lengths.js';

const reportEmails = uniqueList(email(), MOST_REPORT_EMAILS);
const details = record({ name: text(LONGEST.name).required(), reportEmails, portalEmail: email().nullable() });

export const newClient = details.shape({ id: id() });
export const clientChanges = details.partial();

/** The editor asks for a report address, though an import can make a client that has none. */
export const clientForm = details.shape({ reportEmails: reportEmails.required().min(1) });
