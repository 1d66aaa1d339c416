import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { FieldMessage } from '../form/FieldMessage';
import { OutlinedInput, type OutlinedInputProps } from '../form/OutlinedInput';

interface TypedInputProps extends Omit<OutlinedInputProps, 'error' | 'style' | 'value'> {
  initialText: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  onChangeText(trimmedText: string): void;
}

/** Keeps the text as it is typed, while its owner holds the parsed value. */
export function TypedInput({ initialText, error, style, onChangeText, ...props }: TypedInputProps) {
  const [text, setText] = useState(initialText);
  return (
    <View style={style}>
      <OutlinedInput
        {...props}
        value={text}
        error={Boolean(error)}
        autoComplete="off"
        onChangeText={(newText) => {
          setText(newText);
          onChangeText(newText.trim());
        }}
      />
      <FieldMessage error={error} />
    </View>
  );
}
