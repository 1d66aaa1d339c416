import { type FieldValues, useWatch } from 'react-hook-form';

import { useCurrencyOptions } from '../../hooks/useCurrencyOptions';
import { SelectField, type SelectFieldProps } from './SelectField';

export function CurrencyField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values, string>, 'options'>,
) {
  const value: string = useWatch({ control: props.control, name: props.name });
  return <SelectField {...props} options={useCurrencyOptions(value)} />;
}
