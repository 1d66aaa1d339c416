import { type FieldValues, useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { DateInput } from './DateInput';
import type { FieldProps } from './types';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  isClearable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The value is a date without a time (YYYY-MM-DD), or null. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  const { control, name, isClearable, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...inputProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isClearable && (() => field.onChange(null))}
    />
  );
}
