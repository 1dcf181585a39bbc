import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, space } from '../../core/theme';
import { layout } from '../../styles/layout';
import ActionButton from '../atoms/ActionButton';
import Caption from '../atoms/Caption';
import Glyph from '../atoms/Glyph';

export default function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      {icon && (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Glyph icon={icon} size={36} color={colors.primary} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="titleLarge" style={[layout.bold, layout.centred]}>
        {title}
      </Text>
      {Boolean(message) && <Caption style={layout.centred}>{message}</Caption>}
      {Boolean(actionLabel) && <ActionButton label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 2 * space.xl,
  },
  disc: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  action: { marginTop: space.sm },
});
