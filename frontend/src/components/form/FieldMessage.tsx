import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { ErrorText } from '../common/ErrorText';
import { Text } from '../common/Text';

interface FieldMessageProps {
  error?: string;
  help?: string;
}

export function FieldMessage({ error, help }: FieldMessageProps) {
  if (error) return <ErrorText message={error} style={styles.message} />;
  if (!help) return null;
  return (
    <Text variant="secondary" style={styles.message}>
      {help}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
