import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

import { useDisclosure } from '../../hooks/useDisclosure';
import { formatTime, TIME_FORMAT } from '../../utils/dates';
import { PickerInput, type PickerInputProps } from './PickerInput';
import { usePickerLocale } from './usePickerLocale';

interface TimeInputProps extends Omit<PickerInputProps, 'text' | 'onPress'> {
  /** HH:mm. */
  value: string | null;
  onChange(value: string): void;
}

export function TimeInput({ value, onChange, ...props }: TimeInputProps) {
  const { t } = useTranslation();
  const locale = usePickerLocale();
  const picker = useDisclosure();
  const time = moment(value ?? '09:00', TIME_FORMAT);
  return (
    <>
      <PickerInput
        {...props}
        icon="clock-outline"
        text={value ? formatTime(time) : ''}
        onPress={picker.open}
      />
      {picker.props.isVisible && (
        <TimePickerModal
          visible
          locale={locale}
          label={props.label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          use24HourClock={!moment.localeData().longDateFormat('LT').includes('A')}
          hours={time.hours()}
          minutes={time.minutes()}
          onDismiss={picker.props.onClose}
          onConfirm={({ hours, minutes }) => {
            picker.props.onClose();
            onChange(moment({ hours: hours % 24, minutes }).format(TIME_FORMAT));
          }}
        />
      )}
    </>
  );
}
