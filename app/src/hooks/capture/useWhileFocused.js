import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** `value` as it was when the screen was last focused, so that a covered screen costs the camera nothing. */
export function useWhileFocused(value) {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  const follows = focused || held === undefined;
  if (follows && held !== value) setHeld(value);
  return follows ? value : held;
}
