import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/atoms/ActionButton';
import EmptyState from '../../../components/molecules/EmptyState';
import Page from '../../../components/molecules/Page';
import SearchBox from '../../../components/molecules/SearchBox';
import CardList from '../../../components/organisms/CardList';
import PositionNotice from '../../../components/organisms/PositionNotice';
import { useLiveFix } from '../../../hooks/capture/useLiveFix';
import { useSitePicker } from '../../../hooks/field/useSitePicker';
import { useTodaysVisits } from '../../../hooks/field/useTodaysVisits';
import BusyElsewhere from './BusyElsewhere';
import SiteChoice from './SiteChoice';

const siteIdOf = ({ site }) => site.id;

export default function QuickCheckInScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { underWay, startable } = useTodaysVisits();
  const position = useLiveFix({ enabled: !underWay });
  const sites = useSitePicker(position.fix, search);

  if (underWay) {
    return (
      <Page>
        <BusyElsewhere visit={underWay} />
      </Page>
    );
  }
  return (
    <CardList
      query={sites}
      items={sites.found}
      keyOf={siteIdOf}
      extraData={startable}
      header={
        <>
          <SearchBox label={t('field.quick.search')} value={search} onChangeText={setSearch} />
          {position.status === 'denied' && <PositionNotice position={position} />}
        </>
      }
      renderItem={(entry) => (
        <SiteChoice
          entry={entry}
          startable={startable}
          onPress={() => navigation.navigate('QuickVisit', { siteId: entry.site.id })}
        />
      )}
      empty={
        <EmptyState
          icon={faLocationDot}
          title={t(search ? 'field.quick.noMatch' : 'field.quick.noSites')}
          message={t('field.quick.noSitesHint')}
        />
      }
      footer={
        <ActionButton
          kind="secondary"
          icon={faPlus}
          label={t('field.quick.newSite')}
          onPress={() => navigation.navigate('NewSiteHere')}
        />
      }
    />
  );
}
