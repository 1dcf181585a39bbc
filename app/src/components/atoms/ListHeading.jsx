import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, space } from '../../core/theme';

/** The title of a run of cards. */
export default function ListHeading({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="titleSmall" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, fontWeight: '700', color: palette.slate } });
