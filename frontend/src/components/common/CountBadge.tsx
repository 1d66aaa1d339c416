import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Text } from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number | undefined;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A count over the corner of an icon. It draws nothing for zero. */
export function CountBadge({ count, accessibilityLabel, style }: CountBadgeProps) {
  const { text: backgroundColor, fill: color } = usePalette().tones.error;
  if (!count) return null;
  return (
    <View pointerEvents="none" style={[styles.badge, { backgroundColor }, style]}>
      <Text
        variant="label"
        aria-label={accessibilityLabel}
        allowFontScaling={false}
        style={{ color }}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    start: '55%',
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
