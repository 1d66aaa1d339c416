import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, radius, spacing, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A status or a figure. It is not a control. */
export function Pill({ label, tone = 'neutral', icon, accessibilityLabel }: PillProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={[styles.pill, { backgroundColor }]}
    >
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text
        variant="label"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { fontSize: 13, flexShrink: 1 },
});
