import * as v from 'valibot';

import { optionalId, optionalText, requiredText } from '../../utils/validation';
import { findRangeError } from '../../utils/weeklyHours';

const rangesSchema = v.pipe(
  v.array(v.object({ start: v.string(), end: v.string() })),
  v.check(
    (ranges) => !findRangeError(ranges),
    ({ input }) => findRangeError(input) ?? '',
  ),
);

export const bookingPageSchema = v.object({
  title: requiredText(200),
  description: optionalText(2000),
  location: optionalText(500),
  ownerId: optionalId,
  enabled: v.boolean(),
  durationMin: v.number(),
  bufferMin: v.number(),
  minimumNoticeMin: v.number(),
  horizonDays: v.number(),
  timezone: v.string(),
  weeklyHours: v.record(v.string(), rangesSchema),
  daysOff: v.array(v.string()),
  questions: v.array(
    v.object({ key: v.string(), label: requiredText(200), required: v.boolean() }),
  ),
});

export type BookingPageValues = v.InferOutput<typeof bookingPageSchema>;
