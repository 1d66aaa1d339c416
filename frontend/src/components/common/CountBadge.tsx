import { createContext, useContext, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Receives the badge's label, for a control whose own label hides its children. */
export const BadgeLabelContext = createContext<((label?: string) => void) | undefined>(undefined);

interface CountBadgeProps {
  count: number | undefined;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A count over the corner of an icon. It draws nothing for zero. */
export function CountBadge({ count, accessibilityLabel, style }: CountBadgeProps) {
  const { text: backgroundColor, fill: color } = usePalette().tones.error;
  const setLabel = useContext(BadgeLabelContext);
  const label = count ? accessibilityLabel : undefined;
  useEffect(() => setLabel?.(label), [setLabel, label]);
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
