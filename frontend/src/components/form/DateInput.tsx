import { useDisclosure } from '../../hooks/useDisclosure';
import { formatFieldDate } from '../../utils/dates';
import { DateSheet } from './DateSheet';
import { PickerInput, type PickerInputProps } from './PickerInput';

interface DateInputProps extends Omit<PickerInputProps, 'text' | 'onPress'> {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange(value: string): void;
}

export function DateInput({ value, onChange, ...props }: DateInputProps) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerInput
        {...props}
        icon="calendar-outline"
        text={value ? formatFieldDate(value) : ''}
        onPress={sheet.open}
      />
      <DateSheet
        {...sheet.props}
        title={props.label}
        selectedDates={value ? [value] : []}
        onSelect={(date) => {
          sheet.props.onClose();
          onChange(date);
        }}
      />
    </>
  );
}
