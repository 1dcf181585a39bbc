import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { textOn } from '@proof/domain/colour';
import ActionButton from '../../../../components/atoms/ActionButton';
import DialogBox from '../../../../components/molecules/DialogBox';
import { radius, space } from '../../../../core/theme';
import { layout } from '../../../../styles/layout';

export default function ColourDialog({ colour, onPick, onClose }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(colour);
  const accept = () => {
    onPick(draft);
    onClose();
  };
  return (
    <DialogBox
      title={t('setup.company.colour')}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton kind="plain" label={t('common.cancel')} onPress={onClose} />
          <ActionButton label={t('common.done')} onPress={accept} />
        </>
      }
    >
      <Text
        variant="titleMedium"
        style={[layout.bold, styles.sample, { backgroundColor: draft, color: textOn(draft) }]}
      >
        {draft}
      </Text>
      {/* These answer to dragging. With a screen reader or a keyboard, the hex field does the same job. */}
      <View aria-hidden>
        <ColorPicker
          boundedThumb
          value={colour}
          sliderThickness={48}
          enableColorAnnouncements={false}
          onChangeJS={({ hex }) => setDraft(hex.slice(0, 7).toUpperCase())}
          style={layout.stack}
        >
          <Panel1 style={styles.rounded} />
          <HueSlider style={styles.rounded} />
        </ColorPicker>
      </View>
    </DialogBox>
  );
}

const styles = StyleSheet.create({
  sample: { padding: space.md, borderRadius: radius.control, textAlign: 'center' },
  rounded: { borderRadius: radius.control },
});
