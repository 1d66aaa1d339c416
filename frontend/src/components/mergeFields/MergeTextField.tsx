import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from '../form/TextField';
import { InsertionChips } from '../richText/InsertionChips';
import { FallbackInputs } from './FallbackInputs';
import { type MergeField, parseTemplate } from './template';

interface MergeTextFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  mergeFields: MergeField[];
  /** Rendered directly under the input. */
  counter?: ReactNode;
}

/** A text field that displays merge fields by label, and inserts them at the cursor. */
export function MergeTextField<Values extends FieldValues>(props: MergeTextFieldProps<Values>) {
  const { mergeFields, counter, ...fieldProps } = props;
  const { field } = useController({ control: props.control, name: props.name });
  const [hasChips, setHasChips] = useState(props.multiline);
  const selection = useRef({ start: Infinity, end: Infinity });
  const template = parseTemplate(field.value, mergeFields);
  const { displayedText } = template;
  const changeText = (text: string) => field.onChange(template.serializeText(text));

  function insertText(text: string): void {
    const { start, end } = selection.current;
    selection.current = { start: start + text.length, end: start + text.length };
    changeText(displayedText.slice(0, start) + text + displayedText.slice(end));
  }

  return (
    <>
      <View>
        <TextField
          {...fieldProps}
          value={displayedText}
          onChangeText={changeText}
          onFocus={() => setHasChips(true)}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
          }}
        />
        {counter}
        {hasChips && <InsertionChips insertions={template.insertions} onInsert={insertText} />}
      </View>
      <FallbackInputs template={template} onChange={field.onChange} />
    </>
  );
}
