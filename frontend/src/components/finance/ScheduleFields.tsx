import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { DateField } from '../form/DateField';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { type InvoiceValues, REPEAT_INTERVALS } from './invoiceValues';

/** An invoice's repeat and reminders. */
export function ScheduleFields({ control }: { control: Control<InvoiceValues> }) {
  const { t } = useTranslation();
  const isRepeating = useWatch({ control, name: 'repeatInterval' }) !== 'never';
  const bindField = (name: keyof InvoiceValues) => ({
    control,
    name,
    label: t(`finance.fields.${name}`),
  });
  return (
    <Card variant="padded">
      <SelectField
        {...bindField('repeatInterval')}
        help={isRepeating ? t('finance.invoice.repeatHelp') : undefined}
        options={REPEAT_INTERVALS.map((value) => ({
          value,
          label: t(`finance.intervals.${value}`),
        }))}
      />
      {isRepeating && <DateField {...bindField('repeatUntil')} isClearable />}
      {isRepeating && (
        <SwitchField {...bindField('sendsRepeats')} help={t('finance.invoice.sendsRepeatsHelp')} />
      )}
      <SwitchField {...bindField('sendsReminders')} help={t('finance.invoice.remindersHelp')} />
    </Card>
  );
}
