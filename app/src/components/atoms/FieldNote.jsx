import { StyleSheet } from 'react-native';
import { space, tones } from '../../core/theme';
import Caption from './Caption';

/** The line under a field: its error, or else its hint. */
export default function FieldNote({ error, hint }) {
  if (error) {
    return (
      <Caption key="error" role="alert" tone={tones.danger} style={styles.note}>
        {error}
      </Caption>
    );
  }
  return hint ? <Caption style={styles.note}>{hint}</Caption> : null;
}

const styles = StyleSheet.create({ note: { marginTop: space.xs, marginHorizontal: space.xs } });
