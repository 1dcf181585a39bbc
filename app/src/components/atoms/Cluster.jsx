import { StyleSheet, View } from 'react-native';
import { space } from '../../core/theme';

export default function Cluster({ style, ...rest }) {
  return <View style={[styles.cluster, style]} {...rest} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
