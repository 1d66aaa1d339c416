import { Platform, View } from 'react-native';

import type { CustomField } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { type CustomValue, isMoney } from '../../utils/customValues';
import { formatDecimalInput, parseDecimalInput } from '../../utils/money';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { DateInput } from '../form/DateInput';
import { SelectInput } from '../form/SelectInput';
import { MoneyInput } from './MoneyInput';
import { TypedInput } from './TypedInput';

const LINK_PROPS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

interface CustomValueInputProps {
  field: CustomField;
  label: string;
  value: CustomValue;
  error?: string;
  /** Receives null for an empty value, and the typed text for a number that cannot be parsed. */
  onChange(value: CustomValue): void;
}

function parseNumber(text: string): CustomValue {
  const decimal = parseDecimalInput(text);
  return decimal === null ? text || null : Number(decimal);
}

export function CustomValueInput({ field, label, value, error, onChange }: CustomValueInputProps) {
  const text = typeof value === 'string' ? value : null;
  const pickerProps = { label, error, onChange, value: text, onClear: () => onChange(null) };
  switch (field.valueType) {
    case 'checkbox':
      return (
        <View style={layout.row}>
          <Text style={layout.fill}>{label}</Text>
          <Switch
            label={label}
            value={value === true}
            onChange={(isOn) => onChange(isOn || null)}
          />
        </View>
      );
    case 'date':
      return <DateInput {...pickerProps} />;
    case 'choice': {
      const choices = field.choices.filter(({ key, isArchived }) => !isArchived || key === value);
      const options = choices.map((choice) => ({ value: choice.key, label: choice.label }));
      return <SelectInput {...pickerProps} options={options} />;
    }
    case 'money':
      return <MoneyInput {...{ label, error, onChange }} value={isMoney(value) ? value : null} />;
    case 'number':
      return (
        <TypedInput
          {...{ label, error }}
          initialText={formatDecimalInput(String(value ?? ''))}
          // The decimal keypad of iOS has no minus sign.
          keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })}
          onChangeText={(typedText) => onChange(parseNumber(typedText))}
        />
      );
    default:
      return (
        <TypedInput
          {...{ label, error }}
          {...(field.valueType === 'link' && LINK_PROPS)}
          initialText={text ?? ''}
          onChangeText={(typedText) => onChange(typedText || null)}
        />
      );
  }
}
