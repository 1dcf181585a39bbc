import { useTranslation } from 'react-i18next';
import { invitesApi } from '../../services/api/invites';
import { replacePerson } from '../../services/api/replacePerson';
import { useSave } from '../useSave';

export function usePeopleChanges() {
  const { t } = useTranslation();
  const { save, attempt } = useSave();
  const sent = ({ email }) => t('setup.invites.sent', { email: email.trim() });
  return {
    invite: (body) => save(() => invitesApi.create(body), sent(body)),
    // A new invite to the same address takes the place of the old one.
    inviteAgain: ({ id: _id, ...invite }) => attempt(() => invitesApi.create(invite), sent(invite)),
    revoke: ({ id }) => attempt(() => invitesApi.remove(id), t('setup.invites.revoked')),
    replace: (body) => save(() => replacePerson(body), t('setup.replace.done')),
  };
}
