import { useTranslation } from 'react-i18next';
import { stateTones } from '../../core/theme';
import Tag from './Tag';

export default function StateBadge({ state }) {
  const { t } = useTranslation();
  return <Tag label={t(`office.states.${state}`)} tone={stateTones[state]} />;
}
