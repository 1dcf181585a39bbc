import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/form/ChipsField';
import MultiSelectField from '../../../../components/form/MultiSelectField';
import CheckField from '../../../../components/form/CheckField';
import { isLimited } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { useSession } from '../../../../hooks/useSession';
import { useTeams } from '../../../../hooks/useSetupLists';
import ContactFields from './ContactFields';

/** A role, and what it reaches. It offers only what the signed-in manager may give. */
export default function GrantFields() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { role, limitsTeams } = useFormikContext().values;
  const teams = asOptions(useTeams().data);
  const roles = ['crew', 'manager', ...(user.role === 'owner' ? ['owner'] : []), 'client'];
  const teamPicker = { options: teams, emptyLabel: t('common.none') };

  return (
    <>
      <ChipsField
        name="role"
        label={t('setup.crew.role')}
        hint={t(`setup.crew.roleHints.${role}`)}
        options={roles.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {role === 'client' && <ContactFields mustLimit={isLimited(user)} />}
      {role !== 'client' && teams.length > 0 && (
        <MultiSelectField name="teamIds" label={t('setup.crew.memberOf')} {...teamPicker} />
      )}
      {role === 'manager' && (
        <>
          {!isLimited(user) && (
            <CheckField name="limitsTeams" label={t('setup.crew.limitTeams')} hint={t('setup.crew.limitTeamsHint')} />
          )}
          {limitsTeams && <MultiSelectField name="managesTeamIds" label={t('setup.crew.manages')} {...teamPicker} />}
        </>
      )}
    </>
  );
}
