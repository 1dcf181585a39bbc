import { ownProfile } from '@proof/domain/schemas/accounts';
import { inviteChanges, inviteFilters, newInvite } from '@proof/domain/schemas/people';
import { collection } from '../http/collection.js';
import { acceptInvite } from '../model/people/acceptInvite.js';
import { changeInvite, createInvite, listInvites, readInvite, revokeInvite } from '../model/people/invites.js';

export const routes = [
  ...collection('/invites', ['an invite', 'invites'], {
    list: { access: 'office', query: inviteFilters, act: listInvites },
    read: { access: 'office', act: readInvite },
    create: { access: 'office', body: newInvite, act: createInvite },
    change: { access: 'office', body: inviteChanges, act: changeInvite },
    remove: { access: 'office', act: revokeInvite },
  }),
  {
    method: 'POST',
    url: '/invites/:id/accept',
    summary: 'Accept an invite. The token then acts as the new user',
    access: 'signedIn',
    body: ownProfile,
    handler: ({ deps, actor, params, body }) => acceptInvite(deps, actor, params.id, body.name),
  },
];
