import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faPeopleArrows } from '@fortawesome/free-solid-svg-icons/faPeopleArrows';
import { faPeopleGroup } from '@fortawesome/free-solid-svg-icons/faPeopleGroup';
import ActionButton from '../../../../components/atoms/ActionButton';
import Tag from '../../../../components/atoms/Tag';
import RowCard from '../../../../components/molecules/RowCard';
import { tones } from '../../../../core/theme';
import { isLimited } from '../../../../data/roles';
import { someNames } from '../../../../helpers/someNames';
import { useSession } from '../../../../hooks/useSession';
import { useMembers, useTeams } from '../../../../hooks/useSetupLists';
import RecordList from '../shared/RecordList';
import ReplaceDialog from './ReplaceDialog';

export default function TeamsScreen({ navigation }) {
  const { t } = useTranslation();
  const editable = !isLimited(useSession().user);
  const teams = useTeams();
  const members = useMembers().data;
  const [replacing, setReplacing] = useState(false);

  function renderTeam({ id, name, memberIds, siteIds }) {
    const names = members
      ?.filter((member) => member.active && memberIds.includes(member.id))
      .map((member) => member.name);
    return (
      <RowCard
        title={name}
        lines={[names && someNames(names)]}
        corner={t('setup.teams.siteCount', { count: siteIds.length })}
        {...(names?.length === 0 && {
          tone: tones.warning,
          badge: <Tag label={t('setup.teams.nobody')} tone={tones.warning} />,
        })}
        onPress={editable ? () => navigation.navigate('TeamEditor', { id }) : undefined}
      />
    );
  }

  return (
    <>
      <RecordList
        kind="teams"
        icon={faPeopleGroup}
        query={teams}
        renderItem={renderTeam}
        onAdd={editable ? () => navigation.navigate('TeamEditor') : undefined}
        moreActions={
          <ActionButton
            kind="secondary"
            icon={faPeopleArrows}
            label={t('setup.replace.title')}
            disabled={!members}
            onPress={() => setReplacing(true)}
          />
        }
      />
      {replacing && <ReplaceDialog members={members} teams={teams.data} onClose={() => setReplacing(false)} />}
    </>
  );
}
