import moment from 'moment';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { DATE_FORMAT, formatDate } from '../../utils/dates';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { DateSheet } from '../form/DateSheet';
import type { BookingPageValues } from './bookingPageSchema';

export function DaysOffField({ control }: { control: Control<BookingPageValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'daysOff' });
  const sheet = useDisclosure();
  const today = moment().format(DATE_FORMAT);
  const days = field.value.filter((day) => day >= today);
  const toggleDay = (day: string) =>
    field.onChange(
      days.includes(day) ? days.filter((each) => each !== day) : [...days, day].sort(),
    );
  return (
    <>
      <Card>
        {days.length > 0 && (
          <View style={[layout.wrap, layout.padded]}>
            {days.map((day) => (
              <Chip
                key={day}
                label={formatDate(day)}
                trailingIcon="close"
                accessibilityLabel={t('common.removeItem', { label: formatDate(day) })}
                onPress={() => toggleDay(day)}
              />
            ))}
          </View>
        )}
        <ListRow
          icon="plus"
          title={t('scheduling.page.pickDaysOff')}
          titleColor="primary"
          onPress={sheet.open}
        />
      </Card>
      <DateSheet
        {...sheet.props}
        title={t('scheduling.page.fields.daysOff')}
        selectedDates={days}
        minDate={today}
        onSelect={toggleDay}
      />
    </>
  );
}
