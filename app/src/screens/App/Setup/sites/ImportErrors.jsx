import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import LabelledRow from '../../../../components/molecules/LabelledRow';
import SectionCard from '../../../../components/molecules/SectionCard';
import { problemText } from '../../../../helpers/errorText';

// One wrong column makes an error of every row, and there can be ten thousand.
const AT_A_TIME = 50;

export default function ImportErrors({ errors }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_A_TIME);
  const describe = ({ column, problem, message }) =>
    [column && t(`setup.import.column.${column}`, column), problemText(problem, message)].filter(Boolean).join(': ');
  return (
    <SectionCard title={t('setup.import.errors')} icon={faTriangleExclamation}>
      <Caption>{t('setup.import.errorsHint')}</Caption>
      {errors.slice(0, shown).map((error, index) => (
        <LabelledRow key={index} label={t('setup.import.row', { row: error.row })} value={describe(error)} />
      ))}
      {errors.length > shown && (
        <ActionButton kind="plain" label={t('setup.import.more')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </SectionCard>
  );
}
