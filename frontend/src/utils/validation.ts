/** Rules that forms check before an edit is queued, since offline the server cannot answer. */
import { z } from 'zod';

import { i18n } from '../i18n';
import { parseDecimalInput } from './money';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const WEB_ADDRESS_PATTERN = /^(https?:\/\/)?[^\s/:@]+\.[^\s/:@.]+(:\d+)?([/?#]\S*)?$/i;

export function optionalText(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('common.tooLong', { maxLength }) });
}

export function requiredText(maxLength: number) {
  return optionalText(maxLength).min(1, { error: () => i18n.t('common.required') });
}

export const optionalEmail = optionalText(254).refine((text) => !text || EMAIL_PATTERN.test(text), {
  error: () => i18n.t('common.invalidEmail'),
});

export const requiredEmail = optionalEmail.min(1, { error: () => i18n.t('common.required') });

export const optionalPhone = optionalText(60).refine((text) => !text || /(\d.*){3}/.test(text), {
  error: () => i18n.t('common.invalidPhone'),
});

/** An address with or without its scheme. getWebUrl() completes it. */
export const optionalWebAddress = optionalText(2000).refine(
  (text) => !text || WEB_ADDRESS_PATTERN.test(text),
  { error: () => i18n.t('common.invalidWebAddress') },
);

/** A typed amount that is not negative. parseDecimalInput() converts it for the API. */
export const optionalAmount = z
  .string()
  .trim()
  .refine((text) => !text || /^\d{1,14}(\.\d{1,4})?$/.test(parseDecimalInput(text) ?? ''), {
    error: () => i18n.t('common.invalidAmount'),
  });

export function integerText(min: number, max: number) {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => i18n.t('common.outOfRange', { min, max }),
    });
}

/** The value of a RecordField or a MemberField that may be empty. */
export const optionalId = z.string().nullable();

export const requiredId = optionalId.refine((id): boolean => id !== null, {
  error: () => i18n.t('common.required'),
});
