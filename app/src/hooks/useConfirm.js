import { use } from 'react';
import { ConfirmContext } from '../context/ConfirmProvider';

/** Gives `confirm({title, message, confirmLabel, danger})`, which resolves to the answer. */
export const useConfirm = () => use(ConfirmContext);
