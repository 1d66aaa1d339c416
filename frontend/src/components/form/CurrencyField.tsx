import { type FieldValues, useWatch } from 'react-hook-form';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';
import { SelectField, type SelectFieldProps } from './SelectField';

export function CurrencyField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values, string>, 'options'>,
) {
  const { organization } = useWorkspace();
  const value: string = useWatch({ control: props.control, name: props.name });
  const { data } = useCachedQuery(api.endpoints.regionsRetrieve, undefined);
  const names = new Map(data?.currencies.map(({ code, name }) => [code, name]));
  const codes = new Set([organization.currency, value, ...names.keys()].filter(Boolean));
  const options = [...codes].map((code) => ({
    value: code,
    label: code,
    description: names.get(code),
  }));
  return <SelectField {...props} options={options} />;
}
