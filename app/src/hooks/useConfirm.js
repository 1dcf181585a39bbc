import { use, useEffect, useRef } from 'react';
import { ConfirmContext } from '../context/ConfirmProvider';

/** Gives `confirm({title, message, confirmLabel, danger})`, which resolves to the answer. */
export function useConfirm() {
  const ask = use(ConfirmContext);
  const asked = useRef(null);
  // The browser's Back can take a screen from under its question, which then counts as refused.
  useEffect(() => () => asked.current?.settle(false), []);
  return (question) => {
    asked.current = ask(question);
    return asked.current.answer;
  };
}
