import moment from 'moment';

import { i18n } from '../i18n';
import { formatDateTime, formatTime } from './dates';

export interface Period {
  startAt: string;
  endAt: string;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MORNING_HOUR = 9;

/** Today, 14:00 – 14:45. The end has its own day only when that differs. */
export function formatPeriod({ startAt, endAt }: Period): string {
  const formatEnd = moment(startAt).isSame(endAt, 'day') ? formatTime : formatDateTime;
  return `${formatDateTime(startAt)} – ${formatEnd(endAt)}`;
}

/** 45 min, 2 hours or 3 days: the largest unit that divides `minutes`. */
export function formatMinutes(minutes: number): string {
  if (minutes % MINUTES_PER_HOUR) return i18n.t('scheduling.minutes', { count: minutes });
  if (minutes % MINUTES_PER_DAY) {
    return i18n.t('scheduling.hours', { count: minutes / MINUTES_PER_HOUR });
  }
  return i18n.t('scheduling.days', { count: minutes / MINUTES_PER_DAY });
}

/** 4:05 or 1:04:05. */
export function formatElapsed(seconds: number): string {
  return moment.utc(seconds * 1000).format(seconds < 3600 ? 'm:ss' : 'H:mm:ss');
}

/** The next half hour today, and 9:00 on any other `date`. */
export function getDefaultStart(date: string | undefined): string {
  const now = moment();
  if (date && !now.isSame(date, 'day')) return moment(date).hour(MORNING_HOUR).toISOString();
  const minutes = now.minute() < 30 ? 30 : 60;
  return now.startOf('hour').add(minutes, 'minutes').toISOString();
}

/** Cuts `period` to the part within `date`, or returns undefined if it has none. */
export function clipToDay(period: Period, date: string): Period | undefined {
  const start = moment.max(moment(period.startAt), moment(date));
  const end = moment.min(moment(period.endAt), moment(date).endOf('day'));
  return start.isBefore(end)
    ? { startAt: start.toISOString(), endAt: end.toISOString() }
    : undefined;
}
