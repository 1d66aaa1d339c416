/** What the app shows and asks for each kind of provider. The server validates the values. */
import type { TranslationKey } from '../../i18n';
import type { Provider } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import type { IconName } from '../common/Icon';

export type ProviderKind = Provider['kind'];

export const DEFAULT_VALUES = {
  baseUrl: '',
  username: '',
  secret: '',
  webhookSecret: '',
  chatModel: '',
  transcriptionModel: '',
  bucketName: '',
  region: '',
  smtpHost: '',
  smtpPort: '587',
  smtpSecurity: 'starttls',
  imapHost: '',
  imapPort: '993',
  imapSecurity: 'tls',
  fromAddress: '',
  fromName: '',
  sendsPerMinute: '60',
};

export type ProviderValues = typeof DEFAULT_VALUES;

export interface ProviderField {
  name: keyof ProviderValues;
  /** The key under which the field's `label` and `help` are. */
  textKey: TextKeyOf<TranslationKey>;
  input: 'code' | 'email' | 'integer' | 'name' | 'phone' | 'secret' | 'security' | 'url';
}

type TextKeyOf<Key> = Key extends `providers.fields.${infer Name}.label` ? Name : never;

interface KindDefinition {
  icon: IconName;
  tone: Tone;
  sections: { titleKey: TranslationKey; fields: ProviderField[] }[];
}

const SEND_RATE: ProviderField = { name: 'sendsPerMinute', textKey: 'sendRate', input: 'integer' };

export const PROVIDER_KINDS: Record<ProviderKind, KindDefinition> = {
  email: {
    icon: 'email',
    tone: 'info',
    sections: [
      {
        titleKey: 'providers.sections.account',
        fields: [
          { name: 'fromAddress', textKey: 'fromEmail', input: 'email' },
          { name: 'fromName', textKey: 'fromName', input: 'name' },
          { name: 'username', textKey: 'mailUsername', input: 'email' },
          { name: 'secret', textKey: 'mailPassword', input: 'secret' },
        ],
      },
      {
        titleKey: 'providers.sections.sending',
        fields: [
          { name: 'smtpHost', textKey: 'smtpHost', input: 'url' },
          { name: 'smtpSecurity', textKey: 'smtpSecurity', input: 'security' },
          { name: 'smtpPort', textKey: 'smtpPort', input: 'integer' },
          SEND_RATE,
        ],
      },
      {
        titleKey: 'providers.sections.receiving',
        fields: [
          { name: 'imapHost', textKey: 'imapHost', input: 'url' },
          { name: 'imapSecurity', textKey: 'imapSecurity', input: 'security' },
          { name: 'imapPort', textKey: 'imapPort', input: 'integer' },
        ],
      },
    ],
  },
  sms: {
    icon: 'message-text',
    tone: 'teal',
    sections: [
      {
        titleKey: 'providers.sections.account',
        fields: [
          { name: 'baseUrl', textKey: 'smsUrl', input: 'url' },
          { name: 'username', textKey: 'accountSid', input: 'code' },
          { name: 'secret', textKey: 'authToken', input: 'secret' },
        ],
      },
      {
        titleKey: 'providers.sections.sending',
        fields: [{ name: 'fromAddress', textKey: 'fromNumber', input: 'phone' }, SEND_RATE],
      },
    ],
  },
  ai: {
    icon: 'creation',
    tone: 'violet',
    sections: [
      {
        titleKey: 'providers.sections.account',
        fields: [
          { name: 'baseUrl', textKey: 'aiUrl', input: 'url' },
          { name: 'secret', textKey: 'aiKey', input: 'secret' },
        ],
      },
      {
        titleKey: 'providers.sections.models',
        fields: [
          { name: 'chatModel', textKey: 'chatModel', input: 'code' },
          { name: 'transcriptionModel', textKey: 'transcriptionModel', input: 'code' },
        ],
      },
    ],
  },
  payments: {
    icon: 'credit-card',
    tone: 'success',
    sections: [
      {
        titleKey: 'providers.sections.account',
        fields: [
          { name: 'baseUrl', textKey: 'paymentsUrl', input: 'url' },
          { name: 'secret', textKey: 'paymentsKey', input: 'secret' },
          { name: 'webhookSecret', textKey: 'webhookSecret', input: 'secret' },
        ],
      },
    ],
  },
  storage: {
    icon: 'cloud',
    tone: 'warning',
    sections: [
      {
        titleKey: 'providers.sections.bucket',
        fields: [
          { name: 'baseUrl', textKey: 'storageUrl', input: 'url' },
          { name: 'bucketName', textKey: 'bucketName', input: 'code' },
          { name: 'region', textKey: 'region', input: 'code' },
        ],
      },
      {
        titleKey: 'providers.sections.account',
        fields: [
          { name: 'username', textKey: 'accessKeyId', input: 'code' },
          { name: 'secret', textKey: 'storageKey', input: 'secret' },
        ],
      },
    ],
  },
};

export function listFields(kind: ProviderKind): ProviderField[] {
  return PROVIDER_KINDS[kind].sections.flatMap((section) => section.fields);
}
