import { useTranslation } from 'react-i18next';
import LabelledRow from './LabelledRow';

/** A row for each fact that has a value. Its label is the translation of `labelsKey.NAME`. */
export default function FactRows({ labelsKey, facts }) {
  const { t } = useTranslation();
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => <LabelledRow key={name} label={t(`${labelsKey}.${name}`)} value={value} />);
}
