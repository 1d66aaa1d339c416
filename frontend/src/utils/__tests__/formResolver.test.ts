import * as v from 'valibot';

import {
  checkFields,
  createResolver,
  integerText,
  optionalPhone,
  requiredEmail,
  requiredText,
} from '../validation';

const resolveValues = (schema, values) =>
  createResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });

it('returns the trimmed values of a valid form', () => {
  const schema = v.object({ name: requiredText(10) });
  expect(resolveValues(schema, { name: ' Ana ' })).toEqual({ values: { name: 'Ana' }, errors: {} });
});

it("reports a field's first error", () => {
  const { errors } = resolveValues(v.object({ email: requiredEmail }), { email: 'x'.repeat(255) });
  expect(errors.email.type).toBe('max_length');
});

it("nests the error of an array item under the item's index", () => {
  const schema = v.object({ options: v.array(requiredText(10)) });
  const { errors } = resolveValues(schema, { options: ['Yes', ''] });
  expect(errors.options[1].type).toBe('non_empty');
});

it("reports a check of several fields together with another field's error", () => {
  const schema = v.pipe(
    v.object({ name: requiredText(10), start: v.number(), end: v.number() }),
    checkFields(({ start, end }) => ({ end: end < start ? 'Too early' : undefined })),
  );
  const { errors } = resolveValues(schema, { name: '', start: 2, end: 1 });
  expect(errors).toMatchObject({ name: { type: 'non_empty' }, end: { message: 'Too early' } });
});

it('reads the digits of Arabic and Japanese keypads', () => {
  const schema = v.object({ phone: optionalPhone, minutes: integerText(1, 60) });
  const { values } = resolveValues(schema, { phone: '+٩٦٦ ٥٠ ١٢٣', minutes: '４５' });
  expect(values).toEqual({ phone: '+966 50 123', minutes: '45' });
});
