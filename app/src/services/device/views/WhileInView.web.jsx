import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';

/**
 * Keeps a list's state but stops its effects while its screen is covered. The browser gives a covered screen no size,
 * and a list that measured its rows there would find room for every one of them.
 */
export default function WhileInView({ children }) {
  const inView = useIsFocused();
  // FlashList throws if it loses rows while its effects are stopped, so it gets new ones only once they run again.
  // Not by useDeferredValue: the list changes its layouts while it renders, so that render must not be paused.
  const [isAwake, setAwake] = useState(inView);
  useEffect(() => {
    const timer = setTimeout(() => setAwake(inView));
    return () => clearTimeout(timer);
  }, [inView]);
  const [shown, setShown] = useState(children);
  if (inView && isAwake && shown !== children) setShown(children);
  return <Activity mode={inView ? 'visible' : 'hidden'}>{shown}</Activity>;
}
