import { companyChoice, ownProfile, signInStart, signInVerify } from '@proof/domain/schemas/accounts';
import { networkAddress } from '../http/networkAddress.js';
import { deleteAccount, describeAccount } from '../model/accounts/account.js';
import { signOut, switchCompany } from '../model/accounts/sessions.js';
import { finishSignIn, startSignIn } from '../model/accounts/signIn.js';
import { renameSelf } from '../model/people/users.js';

export const routes = [
  {
    method: 'POST',
    url: '/auth/start',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: signInStart,
    handler: ({ deps, body, request }) => startSignIn(deps, body, networkAddress(request)),
  },
  {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    access: 'public',
    body: signInVerify,
    handler: ({ deps, body, request }) => finishSignIn(deps, body, networkAddress(request)),
  },
  {
    method: 'POST',
    url: '/auth/switch',
    summary: 'Get a token for another of your companies',
    access: 'signedIn',
    body: companyChoice,
    handler: ({ deps, actor, body }) => switchCompany(deps, actor, body.companyId),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this token',
    access: 'signedIn',
    handler: ({ deps, actor }) => signOut(deps, actor),
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'Your user, company, invites and other companies',
    access: 'signedIn',
    handler: ({ deps, actor }) => describeAccount(deps, actor),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change your name',
    access: 'member',
    body: ownProfile,
    handler: ({ deps, actor, body }) => renameSelf(deps, actor, body.name),
  },
  {
    method: 'DELETE',
    url: '/me',
    summary: 'Delete your account in every company',
    access: 'signedIn',
    handler: ({ deps, actor }) => deleteAccount(deps, actor),
  },
];
