import { StyleSheet, View } from 'react-native';
import ListHeading from '../../../../components/atoms/ListHeading';
import { space } from '../../../../core/theme';

/** A day’s heading, with room for a button. */
export default function DayHeading({ title, children }) {
  return (
    <View style={styles.row}>
      <ListHeading>{title}</ListHeading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
