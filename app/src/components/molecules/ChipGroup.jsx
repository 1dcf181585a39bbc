import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../core/theme';
import { toggled } from '../../helpers/toggled';
import ChoiceChip from '../atoms/ChoiceChip';
import Cluster from '../atoms/Cluster';

export default function ChipGroup({ label, options, value, onChange, multiple }) {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} accessibilityLabel={label}>
      {Boolean(label) && (
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
      )}
      <Cluster>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            selected={multiple ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
          />
        ))}
      </Cluster>
    </View>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: space.sm, fontWeight: '700' } });
