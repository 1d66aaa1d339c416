import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { Text } from '../common/Text';

interface AmountLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function AmountLine({ label, value, isTotal }: AmountLineProps) {
  const variant = isTotal ? 'title' : 'secondary';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[layout.wrap, styles.line]}
    >
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  value: { marginStart: 'auto' },
});
