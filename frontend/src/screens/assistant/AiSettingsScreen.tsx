import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MissingProvider } from '../../components/assistant/MissingProvider';
import { SharedDataSection } from '../../components/assistant/SharedDataSection';
import { UsageCard } from '../../components/assistant/UsageCard';
import { useAiSettings } from '../../components/assistant/useAiSettings';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { type AiSettings, useAiSettingsPartialUpdateMutation } from '../../services/generated/api';
import { createResolver, integerText } from '../../utils/validation';

const schema = v.object({ dailyCallLimit: integerText(0, 1_000_000), scoresLeads: v.boolean() });

type SettingsValues = v.InferOutput<typeof schema>;

function SettingsForm({ settings }: { settings: AiSettings }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [updateSettings] = useAiSettingsPartialUpdateMutation();
  const form = useForm<SettingsValues>({
    resolver: createResolver(schema),
    values: { dailyCallLimit: String(settings.dailyCallLimit), scoresLeads: settings.scoresLeads },
    resetOptions: { keepDirtyValues: true },
  });
  const bindField = (name: keyof SettingsValues) => ({
    control: form.control,
    name,
    label: t(`assistant.settings.${name}`),
    help: t(`assistant.settings.${name}Help`),
  });

  async function submitSettings(values: SettingsValues): Promise<void> {
    const patchedAiSettingsRequest = { ...values, dailyCallLimit: Number(values.dailyCallLimit) };
    await updateSettings({ patchedAiSettingsRequest }).unwrap();
    showMessage(t('assistant.settings.saved'));
  }

  return (
    <FormScreen title={t('assistant.settings.title')} form={form} onSubmit={submitSettings}>
      {settings.hasProvider ? (
        <UsageCard settings={settings} />
      ) : (
        <Card>
          <MissingProvider />
        </Card>
      )}
      <Card variant="padded">
        <TextField {...bindField('dailyCallLimit')} kind="integer" />
        <SwitchField {...bindField('scoresLeads')} />
      </Card>
      <SharedDataSection />
    </FormScreen>
  );
}

export default function AiSettingsScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen isForm query={useAiSettings()} title={t('assistant.settings.title')}>
      {(settings) => <SettingsForm settings={settings} />}
    </QueryScreen>
  );
}
