import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import UnloadWarning from '../../services/device/views/UnloadWarning';
import DiscardDialog from './DiscardDialog';

/** Asks before the screen is left while it holds unsaved changes. */
export default function LeaveGuard({ active }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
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
