import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { Text } from '../common/Text';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { RECURRENCES, type TaskValues } from './taskSchema';

export function RecurrenceFields({ form }: { form: UseFormReturn<TaskValues> }) {
  const { t } = useTranslation();
  const { control } = form;
  const [recurrence, interval] = useWatch({ control, name: ['recurrence', 'recurrenceInterval'] });
  const count = Number(interval) || 1;
  return (
    <>
      <View style={layout.columns}>
        <SelectField
          control={control}
          name="recurrence"
          label={t('tasks.fields.recurrence')}
          options={RECURRENCES.map((value) => ({ value, label: t(`tasks.recurrences.${value}`) }))}
          style={layout.fill}
          // A hidden interval must not hold an invalid value.
          onSelect={(value) => value === 'none' && form.setValue('recurrenceInterval', '1')}
        />
        {recurrence !== 'none' && (
          <TextField
            control={control}
            name="recurrenceInterval"
            label={t('tasks.fields.recurrenceInterval')}
            kind="integer"
            style={styles.interval}
          />
        )}
      </View>
      {recurrence !== 'none' && (
        <Text variant="secondary">
          {t('tasks.recurrenceHelp', { schedule: t(`tasks.schedules.${recurrence}`, { count }) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  interval: { width: 112 },
});
