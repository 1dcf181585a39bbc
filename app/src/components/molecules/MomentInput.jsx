import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { formatDate } from '@proof/domain/time/localTime';
import MomentPicker from '../../services/device/views/MomentPicker';
import FieldNote from '../atoms/FieldNote';
import PickerField from '../atoms/PickerField';
import ConfirmDialog from './ConfirmDialog';

const ICONS = { date: faCalendarDay, time: faClock };

/** A `YYYY-MM-DD` date or an `HH:mm` time. */
export default function MomentInput({ mode, label, value, onChange, error, hint }) {
  const { t, i18n } = useTranslation();
  const invalid = Boolean(error);
  const text = value && mode === 'date' ? formatDate(value, i18n.language) : value;

  const renderField = (open) => <PickerField {...{ label, text, invalid }} icon={ICONS[mode]} onPress={open} />;
  const renderDialog = ({ wheel, accept, dismiss }) => (
    <ConfirmDialog title={label} confirmLabel={t('common.done')} onAnswer={(done) => (done ? accept() : dismiss())}>
      {wheel}
    </ConfirmDialog>
  );

  return (
    <View>
      <MomentPicker
        {...{ mode, label, value, onChange, invalid, renderField, renderDialog }}
        language={i18n.language}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
