import { companyChanges, newCompany } from '@proof/domain/schemas/company';
import { record } from '@proof/domain/schemas/fields';
import { networkAddress } from '../http/networkAddress.js';
import { withUpload } from '../http/withUpload.js';
import { changeCompany, createCompany, presentCompany } from '../model/companies/company.js';
import { readLogo, setLogo } from '../model/companies/logo.js';

const LOGO_UPLOAD = { schema: record({}), mostBytes: 10 * 1024 * 1024 };

export const routes = [
  {
    method: 'POST',
    url: '/companies',
    summary: 'Create a company. The token then acts as its owner',
    access: 'signedIn',
    body: newCompany,
    status: 201,
    handler: ({ deps, actor, body, request }) => createCompany(deps, actor, body, networkAddress(request)),
  },
  {
    method: 'GET',
    url: '/company',
    summary: 'Read the company',
    access: 'member',
    handler: ({ deps, actor }) => presentCompany(deps, actor, actor.company),
  },
  {
    method: 'PATCH',
    url: '/company',
    summary: "Change the company's brand and settings",
    access: 'wholeCompany',
    body: companyChanges,
    handler: ({ deps, actor, body }) => changeCompany(deps, actor, body),
  },
  {
    method: 'POST',
    url: '/company/logo',
    summary: 'Set the logo from the multipart field "file"',
    access: 'wholeCompany',
    form: LOGO_UPLOAD.schema,
    handler: ({ deps, actor, request }) =>
      withUpload({ request, deps }, LOGO_UPLOAD, (_, bytes) => setLogo(deps, actor, bytes)),
  },
  {
    method: 'DELETE',
    url: '/company/logo',
    summary: 'Remove the logo',
    access: 'wholeCompany',
    handler: ({ deps, actor }) => changeCompany(deps, actor, { logoKey: null }),
  },
  {
    method: 'GET',
    url: '/logos/:fileName',
    summary: "A company's logo, at the address that its logoUrl gives",
    access: 'public',
    async handler({ deps, params, reply }) {
      const png = await readLogo(deps, params.fileName);
      reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable');
      return png;
    },
  },
];
