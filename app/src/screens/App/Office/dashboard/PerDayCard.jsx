import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import SectionCard from '../../../../components/molecules/SectionCard';
import BarChart from '../../../../components/organisms/BarChart';

export default function PerDayCard({ perDay, onOpen }) {
  const { t, i18n } = useTranslation();
  const bars = perDay.map(({ date, count }) => ({ label: formatDate(date, i18n.language, 'short'), count }));
  const worked = bars.filter(({ count }) => count > 0);
  return (
    <SectionCard title={t('office.dashboard.perDay')} icon={faChartColumn}>
      {worked.length === 0 ? (
        <Caption>{t('office.dashboard.nothingDone')}</Caption>
      ) : (
        <>
          <BarChart bars={bars} description={worked.map(({ label, count }) => `${label}: ${count}`).join(', ')} />
          <ActionButton kind="plain" label={t('office.dashboard.openCompleted')} onPress={onOpen} />
        </>
      )}
    </SectionCard>
  );
}
