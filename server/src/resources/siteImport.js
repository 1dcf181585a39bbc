import { record, textFlag } from '@proof/domain/schemas/fields';
import { refusal } from '../errors.js';
import { importSites } from '../model/siteImport/importSites.js';

export const routes = [
  {
    method: 'POST',
    url: '/sites/import',
    summary: 'Create and update sites from a text/csv body',
    access: 'wholeCompany',
    query: record({ dryRun: textFlag() }),
    options: { bodyLimit: 10 * 1024 * 1024 },
    handler({ deps, actor, query, body, request }) {
      if (!Buffer.isBuffer(body))
        throw refusal('invalid', { message: 'Send the file as the body, with Content-Type: text/csv' });
      // A bare `?dryRun` asks for a preview, and must not be taken as leave to import.
      return importSites(deps, actor, body, { dryRun: query.dryRun ?? 'dryRun' in request.query });
    },
  },
];
