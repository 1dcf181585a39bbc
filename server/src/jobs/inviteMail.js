import { MINUTE } from '@proof/domain/time/localTime';
import { mailDueInvites } from '../model/people/mailInvites.js';

export const job = { name: 'inviteMail', everyMs: MINUTE, run: mailDueInvites };
