import { useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from '../form/TextField';
import { InsertionChips } from '../richText/InsertionChips';
import { useMergeFields } from './useMergeFields';

/** A text field with chips that insert a merge field at the cursor, once it has been focused. */
export function MergeTextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { field } = useController({ control: props.control, name: props.name });
  const insertions = useMergeFields();
  const [hasChips, setHasChips] = useState(props.multiline);
  const selection = useRef({ start: Infinity, end: Infinity });

  function insertText(text: string): void {
    const value: string = field.value;
    const { start, end } = selection.current;
    selection.current = { start: start + text.length, end: start + text.length };
    field.onChange(value.slice(0, start) + text + value.slice(end));
  }

  return (
    <View>
      <TextField
        {...props}
        onFocus={() => setHasChips(true)}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      {hasChips && <InsertionChips insertions={insertions} onInsert={insertText} />}
    </View>
  );
}
