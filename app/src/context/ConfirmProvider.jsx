import { createContext, useCallback, useState } from 'react';
import ConfirmDialog from '../components/molecules/ConfirmDialog';

export const ConfirmContext = createContext(null);

export default function ConfirmProvider({ children }) {
  const [asked, setAsked] = useState(null);

  /** Shows a question until its `answer` is settled, by the person or by `settle`. */
  const ask = useCallback((question) => {
    let settle;
    const answer = new Promise((resolve) => (settle = resolve));
    setAsked({ question, settle });
    answer.then(() => setAsked((shown) => (shown?.settle === settle ? null : shown)));
    return { answer, settle };
  }, []);

  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && <ConfirmDialog {...asked.question} onAnswer={asked.settle} />}
    </ConfirmContext>
  );
}
