import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { textOn } from '@proof/domain/colour';
import ConfirmDialog from '../../../../components/molecules/ConfirmDialog';
import { radius, space } from '../../../../core/theme';
import { layout } from '../../../../styles/layout';

export default function ColourDialog({ colour, onPick, onClose }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(colour);
  const answer = (done) => {
    if (done) onPick(draft);
    onClose();
  };
  return (
    <ConfirmDialog title={t('setup.company.colour')} confirmLabel={t('common.done')} onAnswer={answer}>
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
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  sample: { padding: space.md, borderRadius: radius.control, textAlign: 'center' },
  rounded: { borderRadius: radius.control },
});
