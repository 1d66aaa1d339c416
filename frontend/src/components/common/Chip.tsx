import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** Replaces the check mark of a selected chip. */
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  onLayout?(event: LayoutChangeEvent): void;
  onPress(): void;
}

export function Chip(props: ChipProps) {
  const { label, isSelected, icon = isSelected ? 'check' : undefined, trailingIcon } = props;
  const palette = usePalette();
  const color = isSelected ? 'info' : 'secondary';
  const colors = isSelected
    ? { backgroundColor: palette.selected, borderColor: palette.selected }
    : { backgroundColor: palette.surface, borderColor: palette.chipOutline };
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-selected={isSelected}
      hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
      style={[styles.chip, colors]}
      onLayout={props.onLayout}
      onPress={() => props.onPress()}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text
        variant="action"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
