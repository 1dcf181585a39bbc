import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { LONGEST } from '@proof/domain/schemas/lengths';
import ActionButton from '../../../../components/atoms/ActionButton';
import ChoiceChip from '../../../../components/atoms/ChoiceChip';
import Cluster from '../../../../components/atoms/Cluster';
import Tag from '../../../../components/atoms/Tag';
import EmptyState from '../../../../components/molecules/EmptyState';
import FilterChip from '../../../../components/molecules/FilterChip';
import NoMatches from '../../../../components/molecules/NoMatches';
import RowCard from '../../../../components/molecules/RowCard';
import SearchBox from '../../../../components/molecules/SearchBox';
import CardList from '../../../../components/organisms/CardList';
import { tones } from '../../../../core/theme';
import { isLimited } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { useDebounced } from '../../../../hooks/useDebounced';
import { useSession } from '../../../../hooks/useSession';
import { useClients, useSitePages, useTeams } from '../../../../hooks/useSetupLists';

export default function SitesScreen({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [clientId, setClientId] = useState();
  const [teamId, setTeamId] = useState();
  const q = useDebounced(typed.trim()) || undefined;
  const sites = useSitePages({ q, clientId, teamId });
  const clients = asOptions(useClients().data);
  const teams = asOptions(useTeams().data);

  const mayImport = !isLimited(useSession().user);
  const narrowed = Boolean(typed || q || clientId || teamId);
  const hasAny = narrowed || sites.items.length > 0 || sites.loading;
  const add = () => navigation.navigate('SiteEditor');
  const openImport = () => navigation.navigate('SiteImport');

  return (
    <CardList
      query={sites}
      header={
        hasAny && (
          <>
            <SearchBox
              label={t('setup.sites.search')}
              value={typed}
              onChangeText={setTyped}
              maxLength={LONGEST.search}
            />
            <Cluster>
              <FilterChip label={t('setup.clients.one')} options={clients} value={clientId} onChange={setClientId} />
              {teams.length > 0 && (
                <FilterChip label={t('setup.teams.one')} options={teams} value={teamId} onChange={setTeamId} />
              )}
              {mayImport && (
                <ChoiceChip role="button" icon={faFileImport} label={t('setup.import.short')} onPress={openImport} />
              )}
            </Cluster>
          </>
        )
      }
      renderItem={(site) => (
        <RowCard
          title={site.name}
          lines={[site.address, site.clientName]}
          tone={site.clientId ? undefined : tones.warning}
          badge={!site.clientId && <Tag label={t('setup.sites.noClient')} tone={tones.warning} />}
          onPress={() => navigation.navigate('SiteEditor', { id: site.id })}
        />
      )}
      empty={
        hasAny ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={faLocationDot}
            title={t('setup.sites.emptyTitle')}
            message={t('setup.sites.emptyMessage')}
            actionLabel={t('setup.sites.add')}
            onAction={add}
          >
            {mayImport && <ActionButton kind="plain" label={t('setup.import.open')} onPress={openImport} />}
          </EmptyState>
        )
      }
      footer={hasAny && <ActionButton icon={faPlus} label={t('setup.sites.add')} onPress={add} />}
    />
  );
}
