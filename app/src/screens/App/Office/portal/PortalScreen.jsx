import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import ListHeading from '../../../../components/atoms/ListHeading';
import EmptyState from '../../../../components/molecules/EmptyState';
import RowCard from '../../../../components/molecules/RowCard';
import CardList from '../../../../components/organisms/CardList';
import VisitCard from '../../../../components/organisms/VisitCard';
import { usePortal } from '../../../../hooks/office/usePortal';
import LiveArea from '../shared/LiveArea';

const asRows = (kind, records) => records.map((record) => ({ kind, id: `${kind} ${record.id}`, record }));

export default function PortalScreen({ navigation }) {
  const { t } = useTranslation();
  const portal = usePortal();
  const { sites = [], live = [], latest = [] } = portal.data ?? {};

  const section = (name, rows) => [
    { kind: 'heading', id: name },
    ...(rows.length > 0 ? rows : [{ kind: 'nothing', id: `${name}None` }]),
  ];
  const rows = [
    ...section('live', asRows('visit', live)),
    ...section('latest', asRows('visit', latest)),
    ...section('sites', asRows('site', sites)),
  ];
  const renderers = {
    heading: ({ id }) => <ListHeading>{t(`office.portal.${id}`)}</ListHeading>,
    nothing: ({ id }) => <Caption>{t(`office.portal.${id}`)}</Caption>,
    visit: ({ record }) => (
      <VisitCard visit={record} showDate onPress={() => navigation.navigate('VisitDetail', { id: record.id })} />
    ),
    site: ({ record: { id, name, address } }) => (
      <RowCard title={name} lines={[address]} onPress={() => navigation.navigate('PortalSite', { id })} />
    ),
  };

  return (
    <LiveArea>
      <CardList
        query={portal}
        items={sites.length + latest.length > 0 ? rows : []}
        renderItem={(row) => renderers[row.kind](row)}
        empty={
          <EmptyState icon={faLocationDot} title={t('office.portal.empty')} message={t('office.portal.emptyHint')} />
        }
        footer={
          <ActionButton
            icon={faMagnifyingGlass}
            label={t('office.portal.find')}
            onPress={() => navigation.navigate('History')}
          />
        }
      />
    </LiveArea>
  );
}
