import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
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
  /** Wraps the label, so that the card stays in the row of the cards before it. */
  hasLongLabel?: boolean;
  /** Sets the value in smaller type, for the same reason. */
  hasLongValue?: boolean;
  onPress?(): void;
}

/** A figure. Put several in a View with `layout.wrap`. */
export function KpiCard(props: KpiCardProps) {
  const { icon, tone, value, label, hasLongLabel, hasLongValue, onPress } = props;
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <View style={styles.figure}>
        <Icon name={icon} color={tone} size={20} />
        <Text variant="title" style={[styles.value, hasLongValue && styles.longValue]}>
          {value}
        </Text>
      </View>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <Card variant="plain" style={[styles.card, hasLongLabel && !isLargeText && styles.flexible]}>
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
  flexible: { flexBasis: 84, flexGrow: 8 },
  content: { flexGrow: 1, padding: spacing.md },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { fontSize: 20, flexShrink: 1 },
  longValue: { fontSize: 16 },
  label: { fontSize: 12 },
});
