import { useState } from 'react';
import ActionButton from '../../../../components/atoms/ActionButton';

/** A button that opens a form dialog. `children` is given that dialog's `onSaved` and `onDismiss`. */
export default function DialogButton({ onDone, children, ...button }) {
  const [open, setOpen] = useState(false);
  const onDismiss = () => setOpen(false);

  function onSaved() {
    onDismiss();
    onDone?.();
  }

  return (
    <>
      <ActionButton kind="secondary" onPress={() => setOpen(true)} {...button} />
      {open && children({ onSaved, onDismiss })}
    </>
  );
}
