import { createContext, useState } from 'react';
import { FormikProvider, useFormik } from 'formik';
import { validate } from '@proof/domain/schemas/validate';
import { errorText, fieldTexts } from '../../helpers/errorText';

/** The paths of the fields on screen, so that a problem with no field of its own can be shown elsewhere. */
export const ShownFields = createContext(null);

const findProblems = (schema, body) => (schema ? fieldTexts(validate(schema, body)) : {});

/** Formik, with errors as translated text by path, and a refused save kept in `status.refusal`. */
export default function FormRoot({ initialValues, schema, toBody = (values) => values, onSubmit, children }) {
  const [shown] = useState(() => new Set());
  const [startingValues] = useState(initialValues);
  const formik = useFormik({
    initialValues: startingValues,
    initialStatus: {},
    validate: (values) => findProblems(schema, toBody(values)),
    async onSubmit(values, { resetForm, setStatus }) {
      setStatus({});
      try {
        const result = await onSubmit(toBody(values));
        resetForm({ values, status: { saved: { result } } });
      } catch (error) {
        setStatus({ refusal: { values, text: errorText(error), fields: fieldTexts(error) } });
      }
    },
  });
  return (
    <FormikProvider value={formik}>
      <ShownFields value={shown}>{children(formik)}</ShownFields>
    </FormikProvider>
  );
}
