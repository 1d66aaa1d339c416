import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import type { ActionParameter } from '../../services/generated/api';
import { formatDecimalInput, parseDecimalInput } from '../../utils/money';
import { Button } from '../common/Button';
import { CurrencyField } from '../form/CurrencyField';
import { DateField } from '../form/DateField';
import { DateTimeField } from '../form/DateTimeField';
import { TextField } from '../form/TextField';
import { MergeTextField } from '../mergeFields/MergeTextField';
import type { MergeField } from '../mergeFields/template';
import { TagSuggestions } from './TagSuggestions';

const KEYPADS: Partial<Record<ActionParameter['kind'], 'email' | 'phone' | 'decimal' | 'integer'>> =
  { email: 'email', phone: 'phone', money: 'decimal', minutes: 'integer' };
const TAG_PARAMETER_NAMES = ['tag', 'audienceTag'];

interface ParameterFormProps {
  parameter: ActionParameter;
  value: string;
  /** The currency of an amount, or '' when it is not known yet. */
  currency: string;
  help?: string;
  mergeFields?: MergeField[];
  onSave(value: string): void;
}

export function ParameterForm(props: ParameterFormProps) {
  const { parameter, value, currency, help, mergeFields, onSave } = props;
  const { kind, label } = parameter;
  const { t } = useTranslation();
  const { control, getValues, setError } = useForm<{ value: string | null }>({
    defaultValues: { value: kind === 'money' ? formatDecimalInput(value) : value },
  });
  const typedValue = useWatch({ control, name: 'value' }) ?? '';
  const field = { control, name: 'value', label, help } as const;
  const isClearable = !parameter.required;

  function saveValue(): void {
    const text = getValues('value')?.trim() ?? '';
    const newValue = kind === 'money' && text ? parseDecimalInput(text) : text;
    if (newValue === null) setError('value', { message: t('common.invalidAmount') });
    else onSave(newValue);
  }

  function renderInput() {
    if (kind === 'date') return <DateField {...field} isClearable={isClearable} />;
    if (kind === 'dateTime') return <DateTimeField {...field} isClearable={isClearable} />;
    if (kind === 'currency') return <CurrencyField {...field} isClearable />;
    const textProps = {
      ...field,
      autoFocus: true,
      kind: KEYPADS[kind],
      right: kind === 'money' && currency ? <TextInput.Affix text={currency} /> : undefined,
      ...(kind === 'longText' ? { multiline: true } : { wrapsText: kind === 'text' }),
      onSubmitEditing: kind === 'longText' ? undefined : saveValue,
    };
    return mergeFields && (kind === 'text' || kind === 'longText') ? (
      <MergeTextField {...textProps} mergeFields={mergeFields} />
    ) : (
      <TextField {...textProps} />
    );
  }

  return (
    <>
      {renderInput()}
      {TAG_PARAMETER_NAMES.includes(parameter.name) && (
        <TagSuggestions search={typedValue} onSelect={onSave} />
      )}
      <Button label={t('common.done')} onPress={saveValue} />
    </>
  );
}
