import { useTranslation } from 'react-i18next';
import FilterChip from '../../../../components/molecules/FilterChip';
import { STAFF } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { useMembers } from '../../../../hooks/useSetupLists';

export default function PersonChip(chip) {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const staff = members.filter(({ role }) => STAFF.includes(role));
  return <FilterChip label={t('office.fields.crew')} options={asOptions(staff)} {...chip} />;
}
