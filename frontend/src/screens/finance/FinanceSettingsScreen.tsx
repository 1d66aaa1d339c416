import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Section } from '../../components/common/Section';
import { ReminderDaysField } from '../../components/finance/ReminderDaysField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import {
  api,
  type FinanceSettings,
  useFinanceSettingsPartialUpdateMutation,
} from '../../services/generated/api';
import { createResolver, integerText, optionalText } from '../../utils/validation';

const schema = v.object({
  taxId: optionalText(60),
  bankInstructions: optionalText(1000),
  defaultTerms: optionalText(5000),
  defaultDueDays: integerText(0, 365),
  startingNumber: integerText(1, 99_999_999),
  reminderDays: v.array(v.number()),
});

type SettingsValues = v.InferOutput<typeof schema>;

function SettingsForm({ settings }: { settings: FinanceSettings }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [updateSettings] = useFinanceSettingsPartialUpdateMutation();
  const form = useForm<SettingsValues>({
    resolver: createResolver(schema),
    // A refetch replaces the cached values in the fields that the user has not changed.
    values: {
      ...settings,
      defaultDueDays: String(settings.defaultDueDays),
      startingNumber: String(settings.startingNumber),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const bindField = (name: keyof SettingsValues) => ({
    control: form.control,
    name,
    label: t(`finance.fields.${name}`),
  });

  async function submitSettings(values: SettingsValues): Promise<void> {
    const patchedFinanceSettingsRequest = {
      ...values,
      defaultDueDays: Number(values.defaultDueDays),
      startingNumber: Number(values.startingNumber),
    };
    await updateSettings({ patchedFinanceSettingsRequest }).unwrap();
    showMessage(t('finance.settings.saved'));
  }

  return (
    <FormScreen title={t('finance.settings.title')} form={form} onSubmit={submitSettings}>
      <Section title={t('finance.settings.business')}>
        <Card variant="padded">
          <TextField {...bindField('taxId')} autoCapitalize="characters" autoCorrect={false} />
          <TextField
            {...bindField('bankInstructions')}
            help={t('finance.settings.bankHelp')}
            multiline
          />
        </Card>
      </Section>
      <Section title={t('finance.settings.newInvoices')}>
        <Card variant="padded">
          <TextField {...bindField('defaultDueDays')} kind="integer" />
          <TextField {...bindField('defaultTerms')} multiline />
          {!settings.hasInvoices && (
            <TextField
              {...bindField('startingNumber')}
              kind="integer"
              help={t('finance.settings.startingNumberHelp')}
            />
          )}
        </Card>
      </Section>
      <Section title={t('finance.fields.reminderDays')}>
        <Card variant="padded">
          <ReminderDaysField
            {...bindField('reminderDays')}
            help={t('finance.settings.remindersHelp')}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function FinanceSettingsScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.financeSettingsRetrieve, undefined);
  return (
    <QueryScreen isForm query={query} title={t('finance.settings.title')}>
      {(settings) => <SettingsForm settings={settings} />}
    </QueryScreen>
  );
}
