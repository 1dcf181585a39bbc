import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';

/**
 * Keeps a list's state but stops its effects while its screen is covered. The browser gives a covered screen no size,
 * and a list that measured its rows there would find room for every one of them.
 */
export default function WhileInView({ children }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
