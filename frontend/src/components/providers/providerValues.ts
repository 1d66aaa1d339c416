import * as v from 'valibot';

import type { Provider, ProviderRequestWrite } from '../../services/generated/api';
import { integerText } from '../../utils/validation';
import {
  DEFAULT_VALUES,
  listFields,
  type ProviderField,
  type ProviderKind,
  type ProviderValues,
} from './providerKinds';

const MAX_PORT = 65_535;
const MAX_SENDS_PER_MINUTE = 1_000_000;

/** The form needs a connection, so it checks only what it must convert. */
export const providerSchema = v.object({
  ...v.entriesFromList(
    Object.keys(DEFAULT_VALUES) as (keyof ProviderValues)[],
    v.pipe(v.string(), v.trim()),
  ),
  smtpPort: integerText(1, MAX_PORT),
  imapPort: integerText(1, MAX_PORT),
  sendsPerMinute: integerText(1, MAX_SENDS_PER_MINUTE),
});

export function hasStoredSecret(provider: Provider | undefined, { name }: ProviderField): boolean {
  return Boolean(
    name === 'secret'
      ? provider?.hasSecret
      : name === 'webhookSecret' && provider?.hasWebhookSecret,
  );
}

/** The secrets are blank, since the server never returns them. */
export function toFormValues(provider?: Provider): ProviderValues {
  const stored: Partial<Record<string, unknown>> = provider ?? {};
  const entries = Object.entries(DEFAULT_VALUES).map(([name, defaultValue]) => [
    name,
    String(stored[name] ?? defaultValue),
  ]);
  return Object.fromEntries(entries);
}

/** Leaves out a blank secret, which keeps the stored one. */
export function toRequest(kind: ProviderKind, values: ProviderValues): ProviderRequestWrite {
  const entries = listFields(kind)
    .filter(({ name, input }) => input !== 'secret' || values[name])
    .map(({ name, input }) => [name, input === 'integer' ? Number(values[name]) : values[name]]);
  return { kind, ...Object.fromEntries(entries) };
}
