import { z } from 'zod';

import { i18n } from '../../i18n';
import type { ValueType } from '../../utils/customValues';
import { optionalText, requiredText } from '../../utils/validation';

const MAX_LABEL_LENGTH = 80;

export const definitionSchema = z
  .object({
    label: requiredText(MAX_LABEL_LENGTH),
    valueType: z.custom<ValueType>(),
    choices: z
      .array(z.object({ key: z.string().optional(), label: optionalText(MAX_LABEL_LENGTH) }))
      .overwrite((choices) => choices.filter(({ label }) => label)),
  })
  .refine(({ valueType, choices }) => valueType !== 'choice' || choices.length > 0, {
    path: ['choices'],
    error: () => i18n.t('customFields.choiceRequired'),
  });

export type DefinitionValues = z.infer<typeof definitionSchema>;
