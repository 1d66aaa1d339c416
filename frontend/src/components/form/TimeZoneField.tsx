import { type FieldValues, useWatch } from 'react-hook-form';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';
import { SelectField, type SelectFieldProps } from './SelectField';

/** The value is an IANA name. */
export function TimeZoneField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values, string>, 'options'>,
) {
  const value: string = useWatch({ control: props.control, name: props.name });
  const { data } = useCachedQuery(api.endpoints.regionsRetrieve, undefined);
  const options = (data?.timeZones ?? []).map(({ code, name }) => ({ value: code, label: name }));
  const isListed = options.some((option) => option.value === value);
  return (
    <SelectField {...props} options={isListed ? options : [{ value, label: value }, ...options]} />
  );
}
