import * as v from 'valibot';

import { i18n } from '../../i18n';
import { getWebUrl } from '../../utils/links';
import {
  anyValue,
  optionalId,
  optionalText,
  optionalWebAddress,
  requiredText,
} from '../../utils/validation';
import { type FieldType, hasOptions } from './fieldTypes';

const MAX_OPTION_COUNT = 30;

const fieldSchema = v.pipe(
  v.object({
    key: v.string(),
    type: anyValue<FieldType>(),
    label: requiredText(300),
    required: v.boolean(),
    options: v.pipe(
      v.array(optionalText(120)),
      v.maxLength(MAX_OPTION_COUNT, () =>
        i18n.t('forms.tooManyOptions', { maxCount: MAX_OPTION_COUNT }),
      ),
      v.transform((options) => options.filter(Boolean)),
    ),
    contactField: v.string(),
  }),
  v.forward(
    v.check(
      ({ type, options }) => !hasOptions(type) || options.length > 0,
      () => i18n.t('forms.optionRequired'),
    ),
    ['options'],
  ),
);

export const builderSchema = v.object({
  name: requiredText(120),
  description: optionalText(1000),
  fields: v.array(fieldSchema),
  submitLabel: optionalText(40),
  successMessage: optionalText(1000),
  redirectUrl: v.pipe(
    optionalWebAddress,
    v.transform((address) => address && getWebUrl(address)),
  ),
  tags: v.array(v.string()),
  ownerId: optionalId,
});

export type BuilderValues = v.InferOutput<typeof builderSchema>;
