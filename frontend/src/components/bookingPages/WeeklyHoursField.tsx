import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import type { HoursRange } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { CONTROL_FONT_SCALE, spacing, TOUCH_TARGET } from '../../styles/tokens';
import {
  DEFAULT_RANGE,
  END_OF_DAY,
  findRangeError,
  formatWeekday,
  suggestRange,
  WEEKDAYS,
} from '../../utils/weeklyHours';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { IconButton } from '../common/IconButton';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { FieldMessage } from '../form/FieldMessage';
import { TimeInput } from '../form/TimeInput';
import type { BookingPageValues } from './bookingPageSchema';

interface DayHoursProps {
  name: string;
  ranges: HoursRange[];
  onChange(ranges: HoursRange[]): void;
  onCopy(): void;
}

function DayHours({ name, ranges, onChange, onCopy }: DayHoursProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isOpen = ranges.length > 0;
  const nextRange = suggestRange(ranges);
  const updateRange = (range: HoursRange, values: Partial<HoursRange>) =>
    onChange(ranges.map((each) => (each === range ? { ...range, ...values } : each)));
  return (
    <View style={[styles.day, isOpen && styles.openDay]}>
      <View style={styles.heading}>
        <Text
          color={isOpen ? 'text' : 'secondary'}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={layout.fill}
        >
          {name}
        </Text>
        {isOpen && (
          <IconButton
            icon="content-copy"
            label={t('scheduling.page.copyHours', { name })}
            onPress={onCopy}
          />
        )}
        {isOpen && nextRange && (
          <IconButton
            icon="plus"
            label={t('scheduling.page.addHours', { name })}
            onPress={() => onChange([...ranges, nextRange])}
          />
        )}
        <Switch
          label={name}
          value={isOpen}
          onChange={(value) => onChange(value ? [DEFAULT_RANGE] : [])}
        />
      </View>
      {ranges.map((range, index) => (
        <View key={index} style={[layout.row, isLargeText && index > 0 && styles.laterRange]}>
          <View style={layout.fill}>
            <Columns>
              <TimeInput
                label={t('scheduling.page.from')}
                value={range.start}
                style={layout.fill}
                onChange={(start) => updateRange(range, { start })}
              />
              <TimeInput
                label={t('scheduling.page.until')}
                value={range.end}
                style={layout.fill}
                onChange={(end) => updateRange(range, { end: end === '00:00' ? END_OF_DAY : end })}
              />
            </Columns>
          </View>
          {ranges.length > 1 && (
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={t('scheduling.page.removeHours', { name })}
                onPress={() => onChange(ranges.filter((each) => each !== range))}
              />
            </View>
          )}
        </View>
      ))}
      <FieldMessage error={findRangeError(ranges)} />
    </View>
  );
}

export function WeeklyHoursField({ control }: { control: Control<BookingPageValues> }) {
  const { field } = useController({ control, name: 'weeklyHours' });
  const getRanges = (weekday: string) => field.value[weekday] ?? [];
  const setRanges = (weekdays: string[], ranges: HoursRange[]) =>
    field.onChange({ ...field.value, ...Object.fromEntries(weekdays.map((day) => [day, ranges])) });
  const openWeekdays = WEEKDAYS.filter((weekday) => getRanges(weekday).length > 0);
  return (
    <Card>
      {WEEKDAYS.map((weekday) => (
        <DayHours
          key={weekday}
          name={formatWeekday(weekday)}
          ranges={getRanges(weekday)}
          onChange={(ranges) => setRanges([weekday], ranges)}
          onCopy={() => setRanges(openWeekdays, getRanges(weekday))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.sm },
  openDay: { paddingBottom: spacing.lg },
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  // In large text, a range's two stacked fields must be closer than two ranges are.
  laterRange: { marginTop: spacing.lg },
  remove: { marginTop: 6, marginStart: -spacing.sm, marginEnd: -spacing.md },
});
