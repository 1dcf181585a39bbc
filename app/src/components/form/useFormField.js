import { use, useCallback, useEffect, useRef } from 'react';
import { getIn, useFormikContext } from 'formik';
import { ShownFields } from './FormRoot';

/** A field's value and error. What the server said of it stands until its value changes. */
export function useFormField(name) {
  const { values, errors, submitCount, status, setFieldValue, submitForm } = useFormikContext();
  const shown = use(ShownFields);
  const inputRef = useRef(null);
  useEffect(() => {
    shown.set(name, inputRef);
    return () => shown.delete(name);
  }, [shown, name]);

  const value = getIn(values, name);
  const refused = status.refusal && getIn(status.refusal.values, name) === value && status.refusal.fields[name];
  return {
    value,
    error: (submitCount > 0 && errors[name]) || refused || undefined,
    setValue: useCallback((next) => setFieldValue(name, next), [name, setFieldValue]),
    submit: submitForm,
    inputRef,
  };
}
