/** Rules that forms check before an edit is queued, since offline the server cannot answer. */
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

import { i18n } from '../i18n';
import { convertToLatinDigits, parseDecimalInput } from './money';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const WEB_ADDRESS_PATTERN = /^(https?:\/\/)?[^\s/:@]+\.[^\s/:@.]+(:\d+)?([/?#]\S*)?$/i;

/**
 * Connects `schema` to useForm, with the first error of each field. Metro resolves the package's
 * own Valibot adapter to CommonJS, which would bundle react-hook-form and Valibot a second time.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      errors[v.getDotPath(issue) ?? 'root'] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

/** The value of a control that cannot produce an invalid one. */
export function anyValue<Value>() {
  return v.custom<Value>(() => true);
}

/** A check that depends on several fields. `findErrors` returns messages by field name. */
export function checkFields<Values extends Record<string, unknown>>(
  findErrors: (values: Values) => Record<string, string | undefined>,
) {
  return v.rawCheck<Values>(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    for (const [key, message] of Object.entries(findErrors(input))) {
      if (!message) continue;
      addIssue({
        message,
        path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
      });
    }
  });
}

export function optionalText(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, () => i18n.t('common.tooLong', { maxLength })),
  );
}

export function requiredText(maxLength: number) {
  return v.pipe(
    optionalText(maxLength),
    v.nonEmpty(() => i18n.t('common.required')),
  );
}

export const optionalEmail = v.pipe(
  optionalText(254),
  v.check(
    (text) => !text || EMAIL_PATTERN.test(text),
    () => i18n.t('common.invalidEmail'),
  ),
);

export const requiredEmail = v.pipe(
  optionalEmail,
  v.nonEmpty(() => i18n.t('common.required')),
);

export const optionalPhone = v.pipe(
  optionalText(60),
  v.transform(convertToLatinDigits),
  v.check(
    (text) => !text || /(\d.*){3}/.test(text),
    () => i18n.t('common.invalidPhone'),
  ),
);

/** An address with or without its scheme. getWebUrl() completes it. */
export const optionalWebAddress = v.pipe(
  optionalText(2000),
  v.check(
    (text) => !text || WEB_ADDRESS_PATTERN.test(text),
    () => i18n.t('common.invalidWebAddress'),
  ),
);

/** A typed amount that is not negative. parseDecimalInput() converts it for the API. */
export const optionalAmount = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (text) => !text || /^\d{1,14}(\.\d{1,4})?$/.test(parseDecimalInput(text) ?? ''),
    () => i18n.t('common.invalidAmount'),
  ),
);

export function integerText(min: number, max: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform(convertToLatinDigits),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      () => i18n.t('common.outOfRange', { min, max }),
    ),
  );
}

/** The value of a RecordField or a MemberField that may be empty. */
export const optionalId = v.nullable(v.string());

export const requiredId = v.pipe(
  optionalId,
  v.check(
    (id): boolean => id !== null,
    () => i18n.t('common.required'),
  ),
);
