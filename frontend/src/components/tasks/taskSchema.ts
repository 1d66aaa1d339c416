import { z } from 'zod';

import { i18n } from '../../i18n';
import { integerText, optionalId, optionalText, requiredText } from '../../utils/validation';

export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
const MAX_RECURRENCE_INTERVAL = 365;

export const taskSchema = z
  .object({
    title: requiredText(200),
    description: optionalText(5000),
    dueAt: z.string().nullable(),
    done: z.boolean(),
    contactId: optionalId,
    dealId: optionalId,
    assigneeId: optionalId,
    recurrence: z.enum(RECURRENCES),
    recurrenceInterval: integerText(1, MAX_RECURRENCE_INTERVAL),
  })
  .refine(({ dueAt, recurrence }) => dueAt !== null || recurrence === 'none', {
    path: ['recurrence'],
    error: () => i18n.t('tasks.recurrenceNeedsDue'),
  });

export type TaskValues = z.infer<typeof taskSchema>;
