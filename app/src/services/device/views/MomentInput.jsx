import { useState } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from 'react-i18next';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { format } from 'date-fns/format';
import { formatDate } from '@proof/domain/time/localTime';
import ActionButton from '../../../components/atoms/ActionButton';
import PickerField from '../../../components/atoms/PickerField';
import DialogBox from '../../../components/molecules/DialogBox';

// The pickers deal in instants of the phone's zone. Noon, and a day in mid-January, keep clear of clock changes.
const MODES = {
  date: { icon: faCalendarDay, pattern: 'yyyy-MM-dd', instant: (date) => new Date(`${date}T12:00:00`) },
  time: { icon: faClock, pattern: 'HH:mm', instant: (time) => new Date(`2001-01-15T${time}:00`) },
};

/** A `YYYY-MM-DD` date or an `HH:mm` time, chosen with the system's picker. */
export default function MomentInput({ mode, label, value, onChange, error, hint }) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(null);
  const { icon, pattern, instant } = MODES[mode];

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

  const text = value && mode === 'date' ? formatDate(value, i18n.language) : value;
  return (
    <>
      <PickerField {...{ label, text, icon, error, hint }} onPress={open} />
      {draft && (
        <DialogBox
          title={label}
          onDismiss={() => setDraft(null)}
          actions={
            <>
              <ActionButton kind="plain" label={t('common.cancel')} onPress={() => setDraft(null)} />
              <ActionButton label={t('common.done')} onPress={() => accept(draft)} />
            </>
          }
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={draft}
            onValueChange={(event, picked) => setDraft(picked)}
          />
        </DialogBox>
      )}
    </>
  );
}
