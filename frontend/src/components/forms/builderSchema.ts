import { z } from 'zod';

import { i18n } from '../../i18n';
import { getWebUrl } from '../../utils/links';
import { optionalId, optionalText, optionalWebAddress, requiredText } from '../../utils/validation';
import { type FieldType, hasOptions } from './fieldTypes';

const MAX_OPTION_COUNT = 30;

const fieldSchema = z
  .object({
    key: z.string(),
    type: z.custom<FieldType>(),
    label: requiredText(300),
    required: z.boolean(),
    options: z
      .array(optionalText(120))
      .max(MAX_OPTION_COUNT, {
        error: () => i18n.t('forms.tooManyOptions', { maxCount: MAX_OPTION_COUNT }),
      })
      .overwrite((options) => options.filter(Boolean)),
    contactField: z.string(),
  })
  .refine(({ type, options }) => !hasOptions(type) || options.length > 0, {
    path: ['options'],
    error: () => i18n.t('forms.optionRequired'),
  });

export const builderSchema = z.object({
  name: requiredText(120),
  description: optionalText(1000),
  fields: z.array(fieldSchema),
  submitLabel: optionalText(40),
  successMessage: optionalText(1000),
  redirectUrl: optionalWebAddress.overwrite((address) => address && getWebUrl(address)),
  tags: z.array(z.string()),
  ownerId: optionalId,
});

export type BuilderValues = z.infer<typeof builderSchema>;
