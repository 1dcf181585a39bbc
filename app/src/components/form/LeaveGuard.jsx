import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import UnloadWarning from '../../services/device/views/UnloadWarning';
import DiscardDialog from './DiscardDialog';

// A dialog's form can lie over a page's form. One question covers both.
const questioned = new WeakSet();

/** Asks before the screen is left while it holds unsaved changes. */
export default function LeaveGuard({ active }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(active, ({ data: { action } }) => {
    if (!questioned.has(action)) setLeaving(action);
    questioned.add(action);
  });
  if (!leaving) return active ? <UnloadWarning /> : null;
  return (
    <DiscardDialog
      onAnswer={(discard) => {
        setLeaving(null);
        if (discard) navigation.dispatch(leaving);
      }}
    />
  );
}
