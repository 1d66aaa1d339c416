import * as v from 'valibot';

import { i18n } from '../../i18n';
import { integerText, optionalId, optionalText, requiredText } from '../../utils/validation';

export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
const MAX_RECURRENCE_INTERVAL = 365;

export const taskSchema = v.pipe(
  v.object({
    title: requiredText(200),
    description: optionalText(5000),
    dueAt: v.nullable(v.string()),
    done: v.boolean(),
    contactId: optionalId,
    dealId: optionalId,
    assigneeId: optionalId,
    recurrence: v.picklist(RECURRENCES),
    recurrenceInterval: integerText(1, MAX_RECURRENCE_INTERVAL),
  }),
  v.forward(
    v.check(
      ({ dueAt, recurrence }) => dueAt !== null || recurrence === 'none',
      () => i18n.t('tasks.recurrenceNeedsDue'),
    ),
    ['recurrence'],
  ),
);

export type TaskValues = v.InferOutput<typeof taskSchema>;
