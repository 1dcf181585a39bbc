import { useTranslation } from 'react-i18next';
import FilterChip from '../../../../components/molecules/FilterChip';
import { asOptions } from '../../../../helpers/asOptions';
import { useClients, useTeams } from '../../../../hooks/useSetupLists';
import SiteChip from './SiteChip';

/** A manager's filters by client, site and team. */
export default function ScopeChips({ filters: { clientId, siteId, teamId }, onChange }) {
  const { t } = useTranslation();
  const { data: clients = [] } = useClients();
  const { data: teams = [] } = useTeams();
  return (
    <>
      <FilterChip
        label={t('office.fields.client')}
        options={asOptions(clients)}
        value={clientId}
        onChange={(value) => onChange({ clientId: value, siteId: undefined })}
      />
      <SiteChip clientId={clientId} value={siteId} onChange={(value) => onChange({ siteId: value })} />
      {teams.length > 0 && (
        <FilterChip
          label={t('office.fields.team')}
          options={asOptions(teams)}
          value={teamId}
          onChange={(value) => onChange({ teamId: value })}
        />
      )}
    </>
  );
}
