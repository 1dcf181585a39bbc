import { useIsFocused } from '@react-navigation/native';
import { Activity, useDeferredValue, useState } from 'react';

/**
 * Keeps a list's state but stops its effects while its screen is covered. The browser gives a covered screen no size,
 * and a list that measured its rows there would find room for every one of them.
 */
export default function WhileInView({ children }) {
  const inView = useIsFocused();
  // FlashList throws if it loses rows while its effects are stopped, so it gets new ones only once they run again.
  const isAwake = useDeferredValue(inView) && inView;
  const [shown, setShown] = useState(children);
  if (isAwake && shown !== children) setShown(children);
  return <Activity mode={inView ? 'visible' : 'hidden'}>{shown}</Activity>;
}
