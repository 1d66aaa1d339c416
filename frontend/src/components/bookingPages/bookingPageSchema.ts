import { z } from 'zod';

import { optionalId, optionalText, requiredText } from '../../utils/validation';
import { findRangeError } from '../../utils/weeklyHours';

const rangesSchema = z
  .array(z.object({ start: z.string(), end: z.string() }))
  .superRefine((ranges, context) => {
    const message = findRangeError(ranges);
    if (message) context.addIssue(message);
  });

export const bookingPageSchema = z.object({
  title: requiredText(200),
  description: optionalText(2000),
  location: optionalText(500),
  ownerId: optionalId,
  enabled: z.boolean(),
  durationMin: z.number(),
  bufferMin: z.number(),
  minimumNoticeMin: z.number(),
  horizonDays: z.number(),
  timezone: z.string(),
  weeklyHours: z.record(z.string(), rangesSchema),
  daysOff: z.array(z.string()),
  questions: z.array(
    z.object({ key: z.string(), label: requiredText(200), required: z.boolean() }),
  ),
});

export type BookingPageValues = z.infer<typeof bookingPageSchema>;
