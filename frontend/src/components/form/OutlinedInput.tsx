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
  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      outlineStyle={styles.outline}
      contentStyle={props.multiline && styles.multiline}
      style={[{ backgroundColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  multiline: { minHeight: 96 },
});
