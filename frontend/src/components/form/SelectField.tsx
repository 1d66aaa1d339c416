import { type FieldValues, useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Option } from '../common/OptionSheet';
import { SelectInput } from './SelectInput';
import type { FieldProps } from './types';

export interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: Option<Value>[];
  /** Lets the user set the value to null. */
  isClearable?: boolean;
  style?: StyleProp<ViewStyle>;
  onSelect?(value: Value): void;
}

export function SelectField<Values extends FieldValues, Value>(
  props: SelectFieldProps<Values, Value>,
) {
  const { control, name, label, help, options, isClearable, style, onSelect } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput
      {...{ label, help, style, options }}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onSelect?.(value);
      }}
      onClear={isClearable && (() => field.onChange(null))}
    />
  );
}
