import moment from 'moment';

import { i18n } from '../i18n';
import type { HoursRange } from '../services/generated/api';
import { TIME_FORMAT } from './dates';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const DEFAULT_RANGE: HoursRange = { start: '09:00', end: '17:00' };
export const END_OF_DAY = '24:00';

export function formatWeekday(weekday: string): string {
  const name = moment()
    .isoWeekday(WEEKDAYS.indexOf(weekday) + 1)
    .format('dddd');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns the message for one day's `ranges`, or undefined if they are valid. */
export function findRangeError(ranges: HoursRange[]): string | undefined {
  if (ranges.some(({ start, end }) => end <= start)) return i18n.t('scheduling.endBeforeStart');
  const hasOverlap = ranges.some((first, index) =>
    ranges.slice(index + 1).some((second) => first.start < second.end && second.start < first.end),
  );
  return hasOverlap ? i18n.t('scheduling.page.hoursOverlap') : undefined;
}

/** Suggests an hour that follows the last of `ranges`, if the day has room for one. */
export function suggestRange(ranges: HoursRange[]): HoursRange | undefined {
  const lastEnd = ranges
    .map(({ end }) => end)
    .sort()
    .at(-1);
  if (!lastEnd) return DEFAULT_RANGE;
  if (lastEnd >= '22:00') return undefined;
  const addHours = (count: number) =>
    moment.utc(lastEnd, TIME_FORMAT).add(count, 'hours').format(TIME_FORMAT);
  return { start: addHours(1), end: addHours(2) };
}
