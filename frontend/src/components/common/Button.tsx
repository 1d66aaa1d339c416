import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { resolveColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, radius, spacing, type Tone, TOUCH_TARGET } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  /** Colors any variant but `filled`. */
  tone?: Tone;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Unlike Paper's button, its label wraps, so large text and long translations are not cut. */
export function Button(props: ButtonProps) {
  const { label, icon, variant = 'filled', tone, isLoading, disabled, style, onPress } = props;
  const palette = usePalette();
  const defaultColor = variant === 'tonal' ? 'info' : 'primary';
  const color = variant === 'filled' ? 'onPrimary' : (tone ?? defaultColor);
  const variantStyles = {
    filled: { backgroundColor: palette.primary },
    tonal: { backgroundColor: palette.tones[tone ?? 'info'].fill },
    outlined: { borderWidth: 1, borderColor: palette.chipOutline },
    text: styles.text,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variantStyles[variant], disabled && styles.disabled, style]}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={resolveColor(palette, color)} />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Text
        variant="action"
        color={color}
        isCentered
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, fontSize: 15 },
  disabled: { opacity: 0.4 },
});
