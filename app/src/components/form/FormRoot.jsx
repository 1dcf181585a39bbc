import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { FormikProvider, useFormik } from 'formik';
import { validate } from '@proof/domain/schemas/validate';
import { errorText, fieldTexts } from '../../helpers/errorText';

/** The fields on screen, as a ref to each one's text input by its path. */
export const ShownFields = createContext(null);

const changesIn = (body, before) =>
  Object.fromEntries(
    Object.entries(body).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key])),
  );

/**
 * Formik, with errors as translated text by path, and a refused save kept in `status.refusal`.
 * `onSubmit` gets the whole body and then only what changed, so that an edit need not undo a colleague's.
 */
export default function FormRoot({ initialValues, schema, toBody = (values) => values, onSubmit, children }) {
  const [shown] = useState(() => new Map());
  const formik = useFormik({
    initialValues,
    initialStatus: {},
    validate: (values) => (schema ? fieldTexts(validate(schema, toBody(values))) : {}),
    async onSubmit(values, { resetForm, setStatus }) {
      setStatus({});
      try {
        const body = toBody(values);
        const result = await onSubmit(body, changesIn(body, toBody(formik.initialValues)));
        resetForm({ values, status: { saved: { result } } });
      } catch (error) {
        setStatus({ refusal: { values, text: errorText(error), fields: fieldTexts(error) } });
      }
    },
  });

  // A form often opens on a cached record. It takes the fresh one, unless something has been typed.
  const given = JSON.stringify(initialValues);
  const follow = useEffectEvent(() => {
    const outdated = given !== JSON.stringify(formik.initialValues);
    if (outdated && !formik.dirty && !formik.isSubmitting) formik.resetForm({ values: initialValues, status: {} });
  });
  useEffect(() => follow(), [given]);

  return (
    <FormikProvider value={formik}>
      <ShownFields value={shown}>{children(formik)}</ShownFields>
    </FormikProvider>
  );
}
