import moment from 'moment';

import { DATE_FORMAT, formatDate } from './dates';

/** Days as YYYY-MM-DD, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Each preset's unit, and the offsets in that unit of its first and last part. */
const PRESETS = {
  last7Days: ['day', -6, 0],
  last30Days: ['day', -29, 0],
  next30Days: ['day', 0, 29],
  thisMonth: ['month', 0, 0],
  lastMonth: ['month', -1, -1],
  nextMonth: ['month', 1, 1],
  last6Months: ['month', -5, 0],
  next6Months: ['month', 0, 5],
  thisQuarter: ['quarter', 0, 0],
  lastQuarter: ['quarter', -1, -1],
  nextQuarter: ['quarter', 1, 1],
  thisYear: ['year', 0, 0],
  lastYear: ['year', -1, -1],
} as const;

export type RangePreset = keyof typeof PRESETS;
export type RangeChoice = RangePreset | DateRange;

export const PAST_PRESETS: RangePreset[] = [
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'last6Months',
  'thisYear',
  'lastYear',
];

export function resolveRange(choice: RangeChoice): DateRange {
  if (typeof choice !== 'string') return choice;
  const [unit, firstOffset, lastOffset] = PRESETS[choice];
  return {
    from: moment().add(firstOffset, unit).startOf(unit).format(DATE_FORMAT),
    to: moment().add(lastOffset, unit).endOf(unit).format(DATE_FORMAT),
  };
}

/** Like resolveRange(), but a preset ends today at the latest. */
export function resolvePastRange(choice: RangeChoice): DateRange {
  const { from, to } = resolveRange(choice);
  if (typeof choice !== 'string') return { from, to };
  return { from, to: moment.min(moment(), moment(to)).format(DATE_FORMAT) };
}

export function formatRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  const isThisYear = [from, to].every((day) => moment(day).isSame(moment(), 'year'));
  return [from, to]
    .map((day) => (isThisYear ? formatDate(day) : moment(day).format('ll')))
    .join(' – ');
}
