import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import MultiSelectField from '../../../../components/form/MultiSelectField';
import { STAFF } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { useMembers, useTeams } from '../../../../hooks/useSetupLists';

/** A form's `crewIds` and `teamIds`. */
export default function CrewFields() {
  const { t } = useTranslation();
  const { initialValues } = useFormikContext();
  const { data: members = [] } = useMembers();
  const { data: teams = [] } = useTeams();
  // Someone who has left stays on offer where they are still named, so that they can be taken off.
  const people = members.filter(
    ({ id, role, active }) => (active && STAFF.includes(role)) || initialValues.crewIds.includes(id),
  );
  return (
    <>
      <MultiSelectField name="crewIds" label={t('office.fields.people')} options={asOptions(people)} />
      {teams.length > 0 && (
        <MultiSelectField name="teamIds" label={t('office.fields.teams')} options={asOptions(teams)} />
      )}
    </>
  );
}
