import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getInputAlignment } from '../../styles/direction';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, spacing, TOUCH_TARGET, typography } from '../../styles/tokens';

interface ComposerInputProps extends TextInputProps {
  'aria-label': string;
  isNote?: boolean;
}

export function ComposerInput({ isNote, style, ...props }: ComposerInputProps) {
  const palette = usePalette();
  const backgroundColor = isNote ? palette.tones.warning.fill : palette.background;
  return (
    <TextInput
      placeholderTextColor={palette.secondaryText}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      {...props}
      aria-label={props['aria-label']}
      style={[styles.input, getInputAlignment(), { backgroundColor, color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: TOUCH_TARGET,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: TOUCH_TARGET / 2,
  },
});
