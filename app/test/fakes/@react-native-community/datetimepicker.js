import { useEffect } from 'react';
import { Platform } from 'react-native';

let shown = null;

export const fakePicker = {
  isOpen: () => shown !== null,
  /** Picks an instant in the open picker. Android's closes with that; on iOS the app's own dialog stays. */
  choose(date) {
    const { onValueChange } = shown;
    if (Platform.OS === 'android') shown = null;
    onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  },
};

export const DateTimePickerAndroid = {
  open(picker) {
    if (Platform.OS !== 'android') throw new Error('DateTimePickerAndroid is not supported on this platform');
    shown = picker;
  },
};

export default function DateTimePicker(picker) {
  if (Platform.OS === 'android') throw new Error('As a component, the Android picker resets on every render');
  useEffect(() => {
    shown = picker;
    return resetFake;
  });
  return null;
}

export function resetFake() {
  shown = null;
}
