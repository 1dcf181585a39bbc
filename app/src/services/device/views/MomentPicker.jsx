import { useState } from 'react';
import { Platform } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';

// The pickers deal in instants of the phone's zone. Noon, and a day in mid-January, keep clear of clock changes.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', instant: (date) => new Date(`${date}T12:00:00`) },
  time: { pattern: 'HH:mm', instant: (time) => new Date(`2001-01-15T${time}:00`) },
};

/** The system's picker. The caller draws the field that opens it, and on iOS the dialog around its wheel. */
export default function MomentPicker({ mode, language, value, onChange, renderField, renderDialog }) {
  const [draft, setDraft] = useState(null);
  const { pattern, instant } = MODES[mode];

  const accept = (picked) => {
    setDraft(null);
    onChange(format(picked, pattern));
  };
  const open = () => {
    const start = value ? instant(value) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    // As a component, Android's picker goes back to its first value on every render.
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (event, picked) => accept(picked),
    });
  };

  const wheel = draft && (
    <DateTimePicker
      mode={mode}
      display="spinner"
      themeVariant="light"
      locale={language}
      value={draft}
      onValueChange={(event, picked) => setDraft(picked)}
    />
  );
  return (
    <>
      {renderField(open)}
      {wheel && renderDialog({ wheel, accept: () => accept(draft), dismiss: () => setDraft(null) })}
    </>
  );
}
