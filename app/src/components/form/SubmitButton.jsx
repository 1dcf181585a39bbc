import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ActionButton from '../atoms/ActionButton';

export default function SubmitButton({ kind, label }) {
  const { t } = useTranslation();
  const { isSubmitting, submitForm } = useFormikContext();
  return <ActionButton kind={kind} label={label ?? t('common.save')} loading={isSubmitting} onPress={submitForm} />;
}
