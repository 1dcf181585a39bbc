import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import Loaded from '../../../../components/molecules/Loaded';
import SectionCard from '../../../../components/molecules/SectionCard';
import { useInvites, useMembers } from '../../../../hooks/useSetupLists';
import InviteCard from '../crew/InviteCard';
import InviteDialog from '../crew/InviteDialog';
import MemberCard from '../crew/MemberCard';

export default function ClientContacts({ clientId }) {
  const { t } = useTranslation();
  const queries = [useMembers(), useInvites()];
  const [inviting, setInviting] = useState(false);
  const ofClient = (people) => people.filter((person) => person.clientId === clientId);
  return (
    <SectionCard title={t('setup.clients.contacts')} icon={faAddressBook}>
      <Caption>{t('setup.clients.contactsHint')}</Caption>
      <Loaded queries={queries}>
        {(members, invites) => [
          ...ofClient(members).map((member) => <MemberCard key={member.id} member={member} />),
          ...ofClient(invites).map((invite) => <InviteCard key={invite.id} invite={invite} />),
        ]}
      </Loaded>
      <ActionButton
        kind="secondary"
        icon={faUserPlus}
        label={t('setup.clients.inviteContact')}
        onPress={() => setInviting(true)}
      />
      {inviting && <InviteDialog grant={{ role: 'client', clientId }} onClose={() => setInviting(false)} />}
    </SectionCard>
  );
}
