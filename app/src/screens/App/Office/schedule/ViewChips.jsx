import { useTranslation } from 'react-i18next';
import ChoiceChip from '../../../../components/atoms/ChoiceChip';
import Cluster from '../../../../components/atoms/Cluster';

export default function ViewChips({ view, onChange }) {
  const { t } = useTranslation();
  return (
    <Cluster role="radiogroup" aria-label={t('office.schedule.view')}>
      {['day', 'week', 'repeats'].map((name) => (
        <ChoiceChip
          role="radio"
          key={name}
          label={t(`office.schedule.views.${name}`)}
          selected={name === view}
          onPress={() => onChange(name)}
        />
      ))}
    </Cluster>
  );
}
