import type { Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export interface OutlinedInputProps extends Omit<TextInputProps, 'label' | 'ref'> {
  label: string;
  ref?: Ref<NativeTextInput>;
}

export function OutlinedInput({ label, style, ...props }: OutlinedInputProps) {
  const backgroundColor = usePalette().surface;
  // Phone numbers, addresses and amounts, which have their own keypads, read left to right.
  const isLeftToRight = (props.inputMode ?? 'text') !== 'text';
  return (
    <TextInput
      mode="outlined"
      label={label}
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
