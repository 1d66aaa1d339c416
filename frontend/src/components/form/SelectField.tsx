import { type FieldValues, useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { type Option, OptionSheet } from '../common/OptionSheet';
import { PickerInput } from './PickerInput';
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
  const sheet = useDisclosure();
  return (
    <>
      <PickerInput
        {...{ label, help, style }}
        text={options.find((option) => option.value === field.value)?.label ?? ''}
        error={fieldState.error?.message}
        onPress={sheet.open}
        onClear={isClearable && (() => field.onChange(null))}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={options}
        value={field.value}
        onSelect={(value) => {
          field.onChange(value);
          onSelect?.(value);
        }}
      />
    </>
  );
}
