import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { uses24HourClock } from '../../i18n/dateLocale';
import { layout } from '../../styles/layout';
import { formatTime, TIME_FORMAT } from '../../utils/dates';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { PickerCell } from './PickerCell';
import { PickerInput, type PickerInputProps } from './PickerInput';

export const DEFAULT_TIME = '09:00';

const COLUMN_COUNT = 6;
/** For the 12-hour clock in large text, where "10am" is wider than one of six columns. */
const WIDE_COLUMN_COUNT = 4;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimeInputProps extends Omit<PickerInputProps, 'text' | 'onPress'> {
  /** HH:mm. */
  value: string | null;
  onChange(value: string): void;
}

/** UTC has every time of day, also on the date of a daylight saving change. */
const parseTime = (text: string) => moment.utc(text, TIME_FORMAT);

function TimeGrids({ value, onChange }: Pick<TimeInputProps, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const [timeText, setTimeText] = useState(value ?? DEFAULT_TIME);
  const time = parseTime(timeText);
  // A stored minute between two steps, as in 10:07, gets its own cell.
  const storedMinute = parseTime(value ?? DEFAULT_TIME).minute();
  const minutes = [...new Set([...MINUTES, storedMinute])].sort((first, second) => first - second);
  const hourFormat = uses24HourClock() ? 'HH' : 'ha';
  const hourColumnCount = useIsLargeText() && !uses24HourClock() ? WIDE_COLUMN_COUNT : COLUMN_COUNT;
  const renderCell = (option: Moment, format: string, columnCount = COLUMN_COUNT) => (
    <PickerCell
      key={option.format(format)}
      text={option.format(format)}
      accessibilityLabel={formatTime(option)}
      columnCount={columnCount}
      isSelected={option.isSame(time)}
      onPress={() => setTimeText(option.format(TIME_FORMAT))}
    />
  );
  return (
    <>
      <Section title={t('common.hour')}>
        <View style={layout.grid}>
          {HOURS.map((hour) => renderCell(time.clone().hour(hour), hourFormat, hourColumnCount))}
        </View>
      </Section>
      <Section title={t('common.minute')}>
        <View style={layout.grid}>
          {minutes.map((minute) => renderCell(time.clone().minute(minute), 'mm'))}
        </View>
      </Section>
      <Button
        label={t('common.setTime', { time: formatTime(time) })}
        onPress={() => onChange(time.format(TIME_FORMAT))}
      />
    </>
  );
}

export function TimeInput({ value, onChange, ...props }: TimeInputProps) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerInput
        {...props}
        icon="clock-outline"
        text={value ? formatTime(parseTime(value)) : ''}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={props.label} variant="padded">
        <TimeGrids
          value={value}
          onChange={(time) => {
            sheet.props.onClose();
            onChange(time);
          }}
        />
      </Sheet>
    </>
  );
}
