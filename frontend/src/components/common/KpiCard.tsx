import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing, type Tone } from '../../styles/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface KpiCardProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?(): void;
}

/** A figure. Put several in a View with `layout.wrap`. */
export function KpiCard({ icon, tone, value, label, onPress }: KpiCardProps) {
  const content = (
    <>
      <View style={layout.row}>
        <Icon name={icon} color={tone} size={20} />
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
      </View>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <Card variant="plain" style={styles.card}>
      {onPress ? (
        <Touchable
          aria-label={`${label}: ${value}`}
          style={styles.content}
          onPress={() => onPress()}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxWidth: '100%' },
  content: { padding: spacing.md },
  value: { fontSize: 20, flexShrink: 1 },
  label: { fontSize: 12 },
});
