import { companyChanges, newCompany } from '@proof/domain/schemas/company';
import { networkAddress } from '../http/networkAddress.js';
import { readOneFile } from '../http/readOneFile.js';
import { changeCompany, createCompany, presentCompany } from '../model/companies/company.js';
import { readLogo, setLogo } from '../model/companies/logo.js';

const MOST_LOGO_BYTES = 10 * 1024 * 1024;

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
    handler: async ({ deps, actor, request }) => setLogo(deps, actor, await readOneFile(request, MOST_LOGO_BYTES)),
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
