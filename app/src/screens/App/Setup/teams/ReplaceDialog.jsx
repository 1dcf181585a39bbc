import { useTranslation } from 'react-i18next';
import { id, record } from '@proof/domain/schemas/fields';
import Caption from '../../../../components/atoms/Caption';
import FormDialog from '../../../../components/form/FormDialog';
import SelectField from '../../../../components/form/SelectField';
import CheckField from '../../../../components/form/CheckField';
import { STAFF, mayChange } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { namesOf } from '../../../../helpers/namesOf';
import { usePeopleChanges } from '../../../../hooks/setup/usePeopleChanges';
import { useSession } from '../../../../hooks/useSession';

const schema = record({ leaverId: id().required(), successorId: id().required() });

export default function ReplaceDialog({ members, teams, onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { replace } = usePeopleChanges();
  const staff = members.filter((member) => STAFF.includes(member.role) && mayChange(user, member));
  const teamsOf = (personId) => namesOf(teams.filter(({ memberIds }) => memberIds.includes(personId)));

  return (
    <FormDialog
      title={t('setup.replace.title')}
      submitLabel={t('setup.replace.submit')}
      initialValues={{ leaverId: null, successorId: null, deactivate: false }}
      schema={schema}
      onSubmit={replace}
      onSaved={onClose}
      onDismiss={onClose}
    >
      {({ values: { leaverId, successorId } }) => (
        <>
          <Caption>{t('setup.replace.message')}</Caption>
          <SelectField
            name="leaverId"
            label={t('setup.replace.leaver')}
            hint={teamsOf(leaverId)}
            options={asOptions(staff.filter((member) => member.id !== successorId))}
          />
          <SelectField
            name="successorId"
            label={t('setup.replace.successor')}
            hint={t('setup.replace.successorHint')}
            options={asOptions(staff.filter((member) => member.active && member.id !== leaverId))}
          />
          <CheckField name="deactivate" label={t('setup.replace.deactivate')} />
        </>
      )}
    </FormDialog>
  );
}
