import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Chip } from '../common/Chip';
import { Section } from '../common/Section';
import type { ProviderKind, ProviderValues } from './providerKinds';

type Preset = Partial<ProviderValues>;

const createMailPreset = (smtpHost: string, imapHost: string): Preset => ({
  smtpHost,
  smtpSecurity: 'starttls',
  smtpPort: '587',
  imapHost,
  imapSecurity: 'tls',
  imapPort: '993',
});

/** Field values by service name. Microsoft 365 is absent because its IMAP requires OAuth. */
const PRESETS: Record<ProviderKind, Record<string, Preset>> = {
  email: {
    Gmail: createMailPreset('smtp.gmail.com', 'imap.gmail.com'),
    iCloud: createMailPreset('smtp.mail.me.com', 'imap.mail.me.com'),
    Yahoo: createMailPreset('smtp.mail.yahoo.com', 'imap.mail.yahoo.com'),
    Fastmail: createMailPreset('smtp.fastmail.com', 'imap.fastmail.com'),
  },
  sms: { Twilio: { baseUrl: 'https://api.twilio.com' } },
  ai: {
    OpenAI: { baseUrl: 'https://api.openai.com/v1' },
    Groq: { baseUrl: 'https://api.groq.com/openai/v1' },
    OpenRouter: { baseUrl: 'https://openrouter.ai/api/v1' },
  },
  payments: { Stripe: { baseUrl: 'https://api.stripe.com' } },
  storage: {
    'Amazon S3 (us-east-1)': { baseUrl: 'https://s3.us-east-1.amazonaws.com', region: 'us-east-1' },
    'Amazon S3 (eu-west-1)': { baseUrl: 'https://s3.eu-west-1.amazonaws.com', region: 'eu-west-1' },
  },
};

const listEntries = (preset: Preset) => Object.entries(preset) as [keyof ProviderValues, string][];

interface ServicePresetsProps {
  kind: ProviderKind;
  form: UseFormReturn<ProviderValues>;
}

/** Chips that set the form's address fields. They send no request. */
export function ServicePresets({ kind, form }: ServicePresetsProps) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });

  function applyPreset(preset: Preset): void {
    for (const [name, value] of listEntries(preset)) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  return (
    <Section title={t('providers.presets')}>
      <View style={layout.wrap}>
        {Object.entries(PRESETS[kind]).map(([serviceName, preset]) => (
          <Chip
            key={serviceName}
            label={serviceName}
            isSelected={listEntries(preset).every(([name, value]) => values[name] === value)}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </View>
    </Section>
  );
}
