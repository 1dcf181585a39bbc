import FormOutcome from './FormOutcome';
import FormRoot from './FormRoot';
import SubmitButton from './SubmitButton';

/** Fields, then why the form was not saved, then its button. */
export default function InlineForm({ children, onSaved, submitLabel, submitKind, ...form }) {
  return (
    <FormRoot {...form}>
      {(formik) => (
        <>
          {typeof children === 'function' ? children(formik) : children}
          <FormOutcome onSaved={onSaved} />
          <SubmitButton kind={submitKind} label={submitLabel} />
        </>
      )}
    </FormRoot>
  );
}
