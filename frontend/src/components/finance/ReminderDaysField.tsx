import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { FieldMessage } from '../form/FieldMessage';
import type { FieldProps } from '../form/types';

const SUGGESTED_DAYS = [-3, 0, 1, 7, 14, 30];

const sortDays = (days: number[]) => [...new Set(days)].sort((first, second) => first - second);

/** The value is a list of days after the due date. A negative one is before it. */
export function ReminderDaysField<Values extends FieldValues>({
  control,
  name,
  help,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const days: number[] = field.value;

  function describeDay(day: number): string {
    if (day === 0) return t('finance.settings.onDueDate');
    return t(day < 0 ? 'finance.settings.daysBefore' : 'finance.settings.daysAfter', {
      count: Math.abs(day),
    });
  }

  function toggleDay(day: number): void {
    field.onChange(
      days.includes(day) ? days.filter((each) => each !== day) : sortDays([...days, day]),
    );
  }

  return (
    <View style={layout.stack}>
      <Text variant="secondary">{help}</Text>
      <View style={layout.wrap}>
        {sortDays([...SUGGESTED_DAYS, ...days]).map((day) => (
          <Chip
            key={day}
            label={describeDay(day)}
            isSelected={days.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
