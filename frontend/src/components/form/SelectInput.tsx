import { useDisclosure } from '../../hooks/useDisclosure';
import { type Option, OptionSheet } from '../common/OptionSheet';
import { PickerInput, type PickerInputProps } from './PickerInput';

interface SelectInputProps<Value> extends Omit<PickerInputProps, 'text' | 'onPress'> {
  options: Option<Value>[];
  value: NoInfer<Value> | null;
  onChange(value: Value): void;
}

export function SelectInput<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectInputProps<Value>) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerInput
        {...props}
        text={options.find((option) => option.value === value)?.label ?? ''}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={props.label}
        options={options}
        value={value as Value}
        onSelect={onChange}
      />
    </>
  );
}
