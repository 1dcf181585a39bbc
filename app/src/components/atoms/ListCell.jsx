import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A FlashList row. A size can arrive after its row has left the list, and FlashList throws when told of it. */
export default function ListCell({ onLayout, index: _index, ...view }) {
  const listener = useRef(null);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = null;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => listener.current?.(event)} />;
}
