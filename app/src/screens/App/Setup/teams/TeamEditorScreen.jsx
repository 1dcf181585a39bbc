import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { newTeam } from '@proof/domain/schemas/team';
import MultiSelectField from '../../../../components/form/MultiSelectField';
import TextField from '../../../../components/form/TextField';
import Loaded from '../../../../components/molecules/Loaded';
import { STAFF } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { useRecord } from '../../../../hooks/setup/useRecord';
import { useMembers, useSites } from '../../../../hooks/useSetupLists';
import RecordForm from '../shared/RecordForm';

// The ids come from pickers, and checking thousands of them at each key would slow the typing.
const schema = newTeam.pick(['name']);

export default function TeamEditorScreen({ route }) {
  const { t } = useTranslation();
  const sites = useSites();
  const queries = [useRecord('teams', route.params?.id), useMembers(), sites];
  // With the client's name in it, a search finds all of one client's sites.
  const siteOptions = useMemo(
    () =>
      sites.data?.map(({ id, name, address, clientName }) => ({
        value: id,
        label: name,
        detail: [clientName, address].filter(Boolean).join(' · '),
      })),
    [sites.data],
  );

  const memberOptions = (members, memberIds) =>
    asOptions(
      members
        .filter(({ id, role, active }) => STAFF.includes(role) && (active || memberIds.includes(id)))
        .map((member) =>
          member.active ? member : { ...member, name: t('setup.teams.formerMember', { name: member.name }) },
        ),
    );

  return (
    <Loaded queries={queries}>
      {({ id, name = '', memberIds = [], siteIds = [] }, members) => (
        <RecordForm kind="teams" record={{ id, name }} initialValues={{ name, memberIds, siteIds }} schema={schema}>
          <TextField name="name" label={t('setup.teams.name')} autoCapitalize="words" />
          <MultiSelectField
            name="memberIds"
            label={t('setup.teams.members')}
            hint={t('setup.teams.membersHint')}
            options={memberOptions(members, memberIds)}
          />
          <MultiSelectField
            name="siteIds"
            label={t('setup.sites.title')}
            hint={t('setup.teams.sitesHint')}
            options={siteOptions}
          />
        </RecordForm>
      )}
    </Loaded>
  );
}
