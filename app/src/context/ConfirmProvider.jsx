import { createContext, useCallback, useState } from 'react';
import ConfirmDialog from '../components/molecules/ConfirmDialog';

export const ConfirmContext = createContext(null);

export default function ConfirmProvider({ children }) {
  const [asked, setAsked] = useState(null);
  const confirm = useCallback((question) => new Promise((resolve) => setAsked({ question, resolve })), []);
  const answer = (confirmed) => {
    setAsked(null);
    asked.resolve(confirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
