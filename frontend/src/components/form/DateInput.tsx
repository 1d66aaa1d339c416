import moment from 'moment';
import { DatePickerModal } from 'react-native-paper-dates';

import { useDisclosure } from '../../hooks/useDisclosure';
import { DATE_FORMAT, formatFieldDate } from '../../utils/dates';
import { PickerInput, type PickerInputProps } from './PickerInput';
import { usePickerLocale } from './usePickerLocale';

interface DateInputProps extends Omit<PickerInputProps, 'text' | 'onPress'> {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange(value: string): void;
}

export function DateInput({ value, onChange, ...props }: DateInputProps) {
  const locale = usePickerLocale();
  const picker = useDisclosure();
  return (
    <>
      <PickerInput
        {...props}
        icon="calendar-outline"
        text={value ? formatFieldDate(value) : ''}
        onPress={picker.open}
      />
      {picker.props.isVisible && (
        <DatePickerModal
          visible
          mode="single"
          locale={locale}
          label={props.label}
          date={value ? moment(value).toDate() : undefined}
          startWeekOnMonday={moment.localeData().firstDayOfWeek() === 1}
          presentationStyle="pageSheet"
          onDismiss={picker.props.onClose}
          onConfirm={({ date }) => {
            picker.props.onClose();
            if (date) onChange(moment(date).format(DATE_FORMAT));
          }}
        />
      )}
    </>
  );
}
