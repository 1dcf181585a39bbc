import { useTranslation } from 'react-i18next';
import { newSite } from '@proof/domain/schemas/site';
import MultiSelectField from '../../../../components/form/MultiSelectField';
import TextField from '../../../../components/form/TextField';
import Loaded from '../../../../components/molecules/Loaded';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { isLimited } from '../../../../data/roles';
import { asOptions } from '../../../../helpers/asOptions';
import { coordinatePair } from '../../../../helpers/coordinatePair';
import { useRecord } from '../../../../hooks/setup/useRecord';
import { useSession } from '../../../../hooks/useSession';
import { useClients, useTeams } from '../../../../hooks/useSetupLists';
import RadiusField from '../shared/RadiusField';
import RecordForm from '../shared/RecordForm';
import TimeZoneField from '../shared/TimeZoneField';
import SiteClientField from './SiteClientField';
import SitePlaceFields from './SitePlaceFields';

// The zone comes from a list, and a phone may not know it by name.
const schema = newSite.omit(['timeZone']);
const toBody = (values) => ({ ...values, ...coordinatePair(values.lat) });

const valuesOf = (site, { company, user }) => ({
  name: site.name ?? '',
  clientId: site.clientId ?? null,
  address: site.address ?? '',
  lat: String(site.lat ?? ''),
  lng: String(site.lng ?? ''),
  radiusM: String(site.radiusM ?? company.defaultRadiusM),
  teamIds: site.teamIds ?? user.managesTeamIds ?? [],
  timeZone: site.timeZone ?? null,
  notes: site.notes ?? '',
});

export default function SiteEditorScreen({ route }) {
  const { t } = useTranslation();
  const session = useSession();
  const queries = [useRecord('sites', route.params?.id), useClients(), useTeams()];
  return (
    <Loaded queries={queries}>
      {(site, clients, teams) => (
        <RecordForm kind="sites" record={site} initialValues={valuesOf(site, session)} schema={schema} toBody={toBody}>
          {site.selfLocated && <Notice tone={tones.warning} message={t('setup.sites.selfLocated')} />}
          <TextField name="name" label={t('setup.sites.name')} autoCapitalize="words" />
          <SiteClientField clients={clients} formerClientId={site.clientId} mayAdd={!isLimited(session.user)} />
          <SitePlaceFields geocoding={session.company.geocoding} />
          <RadiusField name="radiusM" label={t('setup.sites.radius')} />
          {teams.length > 0 && (
            <MultiSelectField
              name="teamIds"
              label={t('setup.teams.title')}
              options={asOptions(teams)}
              emptyLabel={t('common.none')}
            />
          )}
          <TimeZoneField emptyLabel={t('setup.sites.companyZone', { zone: session.company.timeZone })} />
          <TextField multiline name="notes" label={t('setup.sites.notes')} hint={t('setup.sites.notesHint')} />
        </RecordForm>
      )}
    </Loaded>
  );
}
