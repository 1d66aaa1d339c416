import type { Ref } from 'react';
import { StyleSheet, Text, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { usePalette } from '../../styles/theme';
import { FIELD_LABEL_FONT_SCALE, radius } from '../../styles/tokens';

export interface OutlinedInputProps extends Omit<TextInputProps, 'label' | 'ref'> {
  label: string;
  ref?: Ref<NativeTextInput>;
}

export function OutlinedInput({ label, style, ...props }: OutlinedInputProps) {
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  multiline: { minHeight: 96 },
  leftToRight: { writingDirection: 'ltr' },
});
