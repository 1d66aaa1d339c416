import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface BarRowProps {
  label: string;
  value: string;
  caption?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  onPress(): void;
}

/** One horizontal bar of a chart. It reads as text, and opens the records that it counts. */
export function BarRow({ label, value, caption, fraction, onPress }: BarRowProps) {
  const { primary, selected } = usePalette();
  return (
    <Touchable
      aria-label={joinDetails(`${label}: ${value}`, caption)}
      style={styles.row}
      onPress={() => onPress()}
    >
      <View style={styles.content}>
        <View style={[layout.wrap, styles.header]}>
          <Text numberOfLines={2} style={styles.text}>
            {label}
          </Text>
          <Text variant="heading" style={[styles.text, styles.value]}>
            {value}
          </Text>
        </View>
        <View style={[styles.bar, { backgroundColor: selected }]}>
          <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: primary }]} />
        </View>
        {caption ? <Text variant="secondary">{caption}</Text> : null}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1, gap: 6 },
  header: { rowGap: 0 },
  text: { maxWidth: '100%' },
  value: { marginStart: 'auto' },
  bar: { height: 8, borderRadius: radius.full },
});
