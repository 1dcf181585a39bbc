import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import ActionButton from '../atoms/ActionButton';
import DialogBox from './DialogBox';

export default function ConfirmDialog({ title, message, confirmLabel, cancelLabel, danger, onAnswer, children }) {
  const { t } = useTranslation();
  return (
    <DialogBox
      title={title}
      onDismiss={() => onAnswer(false)}
      actions={
        <>
          <ActionButton kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
          <ActionButton kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
        </>
      }
    >
      {Boolean(message) && <Text variant="bodyLarge">{message}</Text>}
      {children}
    </DialogBox>
  );
}
