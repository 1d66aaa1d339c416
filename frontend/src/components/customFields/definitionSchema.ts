import * as v from 'valibot';

import { i18n } from '../../i18n';
import type { ValueType } from '../../utils/customValues';
import { anyValue, optionalText, requiredText } from '../../utils/validation';

const MAX_LABEL_LENGTH = 80;

export const definitionSchema = v.pipe(
  v.object({
    label: requiredText(MAX_LABEL_LENGTH),
    valueType: anyValue<ValueType>(),
    choices: v.pipe(
      v.array(v.object({ key: v.optional(v.string()), label: optionalText(MAX_LABEL_LENGTH) })),
      v.transform((choices) => choices.filter(({ label }) => label)),
    ),
  }),
  v.forward(
    v.check(
      ({ valueType, choices }) => valueType !== 'choice' || choices.length > 0,
      () => i18n.t('customFields.choiceRequired'),
    ),
    ['choices'],
  ),
);

export type DefinitionValues = v.InferOutput<typeof definitionSchema>;
