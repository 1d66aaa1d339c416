import * as v from 'valibot';

import { i18n } from '../i18n';
import type { CustomField, CustomValues, Money } from '../services/generated/api';
import { formatDate } from './dates';
import { getWebUrl } from './links';
import { formatNumber, formatShortMoney } from './money';
import { anyValue, checkFields, optionalText, optionalWebAddress } from './validation';

export type CustomValue = CustomValues[string];
export type RecordType = CustomField['recordType'];
export type ValueType = CustomField['valueType'];

/** Merge fields, form mappings and import mappings name a custom field as `custom.<key>`. */
export const CUSTOM_PREFIX = 'custom.';

const MAX_TEXT_LENGTH = 2000;
const MAX_NUMBER_DIGITS = 15;
const AMOUNT_PATTERN = /^-?\d{1,14}(\.\d{1,4})?$/;

/** A record that an earlier release cached has no `customValues`. */
export function getCustomValue(record: { customValues?: CustomValues }, key: string): CustomValue {
  return record.customValues?.[key] ?? null;
}

export function isMoney(value: CustomValue | undefined): value is Money {
  return typeof value === 'object' && value !== null;
}

/** Returns `value` in the user's words, or '' if it is empty. */
export function formatCustomValue(field: CustomField, value: CustomValue): string {
  if (value === null || value === false) return '';
  if (value === true) return i18n.t('common.yes');
  if (isMoney(value)) return formatShortMoney(value.amount, value.currency);
  if (typeof value === 'number') return formatNumber(value, MAX_NUMBER_DIGITS);
  if (field.valueType === 'date') return formatDate(value);
  if (field.valueType === 'link') return value.replace(/^https?:\/\//, '');
  return field.choices.find(({ key }) => key === value)?.label ?? value;
}

/** Returns the message for a value from a CustomValueInput that the server would refuse. */
export function findValueError(field: CustomField, value: CustomValue): string | undefined {
  if (value === null) return undefined;
  switch (field.valueType) {
    case 'text':
      return v.safeParse(optionalText(MAX_TEXT_LENGTH), value).issues?.[0]?.message;
    case 'link':
      return v.safeParse(optionalWebAddress, value).issues?.[0]?.message;
    case 'number': {
      const digitCount = String(value).replace(/\D/g, '').length;
      const isValid = typeof value === 'number' && digitCount <= MAX_NUMBER_DIGITS;
      return isValid ? undefined : i18n.t('customFields.invalidNumber');
    }
    case 'money':
      return isMoney(value) && AMOUNT_PATTERN.test(value.amount)
        ? undefined
        : i18n.t('common.invalidAmount');
    default:
      return undefined;
  }
}

/** The schema of a form's `customValues`. It completes links, so that they open offline too. */
export function createCustomValuesSchema(fields: CustomField[]) {
  const completeLinks = (values: CustomValues): CustomValues => {
    const links = fields.flatMap(({ key, valueType }) => {
      const value = values[key];
      return valueType === 'link' && typeof value === 'string' ? [[key, getWebUrl(value)]] : [];
    });
    return { ...values, ...Object.fromEntries(links) };
  };
  return v.pipe(
    anyValue<CustomValues>(),
    checkFields((values) =>
      Object.fromEntries(
        fields.map((field) => [field.key, findValueError(field, values[field.key] ?? null)]),
      ),
    ),
    v.transform(completeLinks),
  );
}
