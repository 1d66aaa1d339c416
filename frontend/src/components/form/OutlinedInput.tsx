import type { Ref } from 'react';
import { StyleSheet, Text, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { usePalette } from '../../styles/theme';
import { FIELD_LABEL_FONT_SCALE, radius } from '../../styles/tokens';

const WRAPPING_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} as const;

export interface OutlinedInputProps extends Omit<TextInputProps, 'label' | 'ref'> {
  label: string;
  ref?: Ref<NativeTextInput>;
  /** For a value without line breaks that can be long: the input is one line high, and grows. */
  wrapsText?: boolean;
}

export function OutlinedInput({ label, wrapsText, style, ...props }: OutlinedInputProps) {
  const backgroundColor = usePalette().surface;
  const isLargeText = useIsLargeText();
  // Phone numbers, addresses and amounts, which have their own keypads, read left to right.
  const isLeftToRight = (props.inputMode ?? 'text') !== 'text';
  return (
    <TextInput
      mode="outlined"
      label={
        isLargeText ? <Text maxFontSizeMultiplier={FIELD_LABEL_FONT_SCALE}>{label}</Text> : label
      }
      aria-label={label}
      outlineStyle={styles.outline}
      contentStyle={[props.multiline && styles.multiline, isLeftToRight && styles.leftToRight]}
      style={[{ backgroundColor }, style]}
      {...(wrapsText && WRAPPING_PROPS)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  multiline: { minHeight: 96 },
  leftToRight: { writingDirection: 'ltr' },
});
