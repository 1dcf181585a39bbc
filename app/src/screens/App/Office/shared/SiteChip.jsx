import { useTranslation } from 'react-i18next';
import FilterChip from '../../../../components/molecules/FilterChip';
import { asOptions } from '../../../../helpers/asOptions';
import { useSites } from '../../../../hooks/useSetupLists';

export default function SiteChip({ clientId, ...chip }) {
  const { t } = useTranslation();
  const { data: sites = [] } = useSites();
  const offered = sites.filter((site) => !clientId || site.clientId === clientId || site.id === chip.value);
  return <FilterChip label={t('office.fields.site')} options={asOptions(offered)} {...chip} />;
}
