import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Text } from '../common/Text';

interface FieldMessageProps {
  error?: string;
  help?: string;
}

export function FieldMessage({ error, help }: FieldMessageProps) {
  if (!error && !help) return null;
  return (
    <Text
      variant="secondary"
      color={error ? 'error' : 'secondary'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? help}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
