import { use, useEffect, useEffectEvent } from 'react';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { tones } from '../../core/theme';
import Notice from '../molecules/Notice';
import { ShownFields } from './FormRoot';

/** Says why the form was not saved, or calls `onSaved` once the form no longer counts as changed. */
export default function FormOutcome({ onSaved }) {
  const { t } = useTranslation();
  const { errors, submitCount, status, values } = useFormikContext();
  const shown = use(ShownFields);

  const announce = useEffectEvent((result) => onSaved?.(result));
  useEffect(() => {
    if (status.saved) announce(status.saved.result);
  }, [status.saved]);

  const refusal = status.refusal?.values === values ? status.refusal : undefined;
  const problems = Object.entries({ ...refusal?.fields, ...(submitCount > 0 && errors) });
  if (problems.length === 0 && !refusal) return null;

  const unplaced = problems.filter(([path]) => !shown.has(path)).map(([, text]) => text);
  // In a form of one field, the error beside it says everything.
  if (shown.size === 1 && problems.length > 0 && unplaced.length === 0) return null;
  const message = problems.length === 0 ? refusal.text : unplaced.join('\n') || t('common.checkFields');
  return <Notice tone={tones.danger} icon={faCircleExclamation} message={message} />;
}
