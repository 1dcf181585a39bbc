import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faHelmetSafety } from '@fortawesome/free-solid-svg-icons/faHelmetSafety';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import ActionButton from '../../../../components/atoms/ActionButton';
import ChipGroup from '../../../../components/molecules/ChipGroup';
import EmptyState from '../../../../components/molecules/EmptyState';
import NoMatches from '../../../../components/molecules/NoMatches';
import SearchBox from '../../../../components/molecules/SearchBox';
import CardList from '../../../../components/organisms/CardList';
import { namesOf } from '../../../../helpers/namesOf';
import { useSearch } from '../../../../hooks/setup/useSearch';
import { useClients, useInvites, useMembers, useTeams } from '../../../../hooks/useSetupLists';
import InviteCard from './InviteCard';
import InviteDialog from './InviteDialog';
import MemberCard from './MemberCard';

const GROUPS = ['staff', 'contacts', 'deactivated'];
const groupOf = ({ active, role }) => (active === false ? 'deactivated' : role === 'client' ? 'contacts' : 'staff');
const textOf = ({ name = '', email }) => `${name} ${email}`;

export default function CrewScreen() {
  const { t } = useTranslation();
  const [members, invites] = [useMembers(), useInvites()];
  const affiliations = [...(useTeams().data ?? []), ...(useClients().data ?? [])];
  const [group, setGroup] = useState(GROUPS[0]);
  const [inviting, setInviting] = useState(false);

  const people = useMemo(
    () =>
      [...(invites.data ?? []).map((invite) => ({ ...invite, kind: 'invite' })), ...(members.data ?? [])].filter(
        (person) => groupOf(person) === group,
      ),
    [invites.data, members.data, group],
  );
  const { found, box } = useSearch(people, textOf);
  const detailOf = ({ teamIds, clientId }) =>
    namesOf(affiliations.filter(({ id }) => id === clientId || teamIds.includes(id)));

  return (
    <>
      <CardList
        query={{ ...members, refresh: () => Promise.all([members.refresh(), invites.refresh()]) }}
        items={found}
        header={
          <>
            <SearchBox label={t('setup.crew.search')} {...box} />
            <ChipGroup
              options={GROUPS.map((value) => ({ value, label: t(`setup.crew.groups.${value}`) }))}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        renderItem={(person) =>
          person.kind === 'invite' ? (
            <InviteCard invite={person} />
          ) : (
            <MemberCard member={person} detail={detailOf(person)} />
          )
        }
        empty={
          people.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState icon={faHelmetSafety} title={t('setup.crew.nobody')} message={t(`setup.crew.empty.${group}`)} />
          )
        }
        footer={<ActionButton icon={faUserPlus} label={t('setup.crew.add')} onPress={() => setInviting(true)} />}
      />
      {inviting && (
        <InviteDialog
          grant={{ role: group === 'contacts' ? 'client' : 'crew' }}
          onClose={(invite) => {
            setInviting(false);
            if (invite) setGroup(groupOf(invite));
          }}
        />
      )}
    </>
  );
}
