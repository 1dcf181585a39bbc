import { useTranslation } from 'react-i18next';
import ActionButton from '../atoms/ActionButton';
import FormOutcome from './FormOutcome';
import FormRoot from './FormRoot';

/** Fields, then why the form was not saved, then its button. */
export default function InlineForm({ children, onSaved, submitLabel, submitKind, ...form }) {
  const { t } = useTranslation();
  return (
    <FormRoot {...form}>
      {(formik) => (
        <>
          {typeof children === 'function' ? children(formik) : children}
          <FormOutcome onSaved={onSaved} />
          <ActionButton
            kind={submitKind}
            label={submitLabel ?? t('common.save')}
            loading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </>
      )}
    </FormRoot>
  );
}
