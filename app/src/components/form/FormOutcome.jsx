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
  const { errors, submitCount, isSubmitting, status, values } = useFormikContext();
  const shown = use(ShownFields);
  const refusal = status.refusal?.values === values ? status.refusal : undefined;
  const textByPath = { ...refusal?.fields, ...(submitCount > 0 && errors) };

  const announce = useEffectEvent((result) => onSaved?.(result));
  useEffect(() => {
    if (status.saved) announce(status.saved.result);
  }, [status.saved]);

  // Focus also scrolls the field into view, which in a long form may be far from the button.
  const focusFirstProblem = useEffectEvent(() => [...shown].find(([path]) => textByPath[path])?.[1].current?.focus());
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstProblem();
  }, [submitCount, isSubmitting]);

  const problems = Object.entries(textByPath);
  if (problems.length === 0 && !refusal) return null;

  const unplaced = problems.filter(([path]) => !shown.has(path)).map(([, text]) => text);
  // In a form of one field, the error beside it says everything.
  if (shown.size === 1 && problems.length > 0 && unplaced.length === 0) return null;
  const message = problems.length === 0 ? refusal.text : unplaced.join('\n') || t('common.checkFields');
  return <Notice tone={tones.danger} icon={faCircleExclamation} message={message} />;
}
