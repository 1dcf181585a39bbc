import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '../../core/theme';

/** A card over the dimmed screen, clear of the system bars and the keyboard. */
export default function Overlay({ label, onDismiss, style, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}>
          <View style={[styles.card, style]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    overflow: 'hidden',
  },
});
