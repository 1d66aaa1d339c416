import moment from 'moment';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_FORMAT, TIME_FORMAT } from '../../utils/dates';
import { Columns } from '../common/Columns';
import { DateInput } from './DateInput';
import { FieldMessage } from './FieldMessage';
import { DEFAULT_TIME, TimeInput } from './TimeInput';
import type { FieldProps } from './types';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  isClearable?: boolean;
}

/** The value is an ISO instant, or null. It is shown and picked in the phone's time zone. */
export function DateTimeField<Values extends FieldValues>(props: DateTimeFieldProps<Values>) {
  const { control, name, label, help, isClearable } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const date = field.value ? moment(field.value).format(DATE_FORMAT) : null;
  const time = field.value ? moment(field.value).format(TIME_FORMAT) : null;
  const setInstant = (newDate: string | null, newTime: string | null) => {
    const text = `${newDate ?? moment().format(DATE_FORMAT)}T${newTime ?? DEFAULT_TIME}`;
    field.onChange(moment(text).toISOString());
  };
  return (
    <View>
      <Columns>
        <DateInput
          label={label}
          value={date}
          style={styles.date}
          onChange={(value) => setInstant(value, time)}
          onClear={isClearable && (() => field.onChange(null))}
        />
        <TimeInput
          label={t('common.time')}
          value={time}
          style={styles.time}
          onChange={(value) => setInstant(date, value)}
        />
      </Columns>
      <FieldMessage error={fieldState.error?.message} help={help} />
    </View>
  );
}

const styles = StyleSheet.create({
  date: { flex: 4 },
  time: { flex: 3 },
});
