import { type FieldValues, useController } from 'react-hook-form';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';
import type { FieldProps } from './types';

/** The keypad and text behavior of each kind of value. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  secret: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
} as const;

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<OutlinedInputProps, 'style'> {
  kind?: keyof typeof KINDS;
  style?: StyleProp<ViewStyle>;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, help, kind = 'text', style, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={style}>
      <OutlinedInput
        ref={ref}
        value={value}
        error={fieldState.invalid}
        // These fields mostly describe other people, so the user's own details are not offered.
        autoComplete="off"
        onChangeText={onChange}
        onBlur={onBlur}
        {...KINDS[kind]}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} help={help} />
    </View>
  );
}
