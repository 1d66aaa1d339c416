import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';

import { i18n } from '../i18n';

/** The format of a date without a time. It is parsed as local, so it never shifts by a day. */
export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

/** Counts calendar days from today: -1 is yesterday. */
export function getDayOffset(value: MomentInput): number {
  return moment(value).startOf('day').diff(moment().startOf('day'), 'days');
}

/** The year of a moment format, with the words and punctuation that belong to it. */
const YEAR_PATTERN = /,? ?(\[de\] )?YYYY年?/;

function getMonthDayFormat(): string {
  return moment.localeData().longDateFormat('ll').replace(YEAR_PATTERN, '');
}

function isYearFirst(): boolean {
  return moment.localeData().longDateFormat('ll').startsWith('YYYY');
}

/** Jan 2027, or 2027年1月 where the year comes first. */
export function formatMonth(value: MomentInput): string {
  return moment(value).format(isYearFirst() ? 'YYYY年M月' : 'MMM YYYY');
}

/** Jan 14, 2027, or digits where the year comes first or words would not fit half a row. */
export function formatFieldDate(value: MomentInput): string {
  // Spanish and Portuguese join the parts with words, which a moment format has in brackets.
  const hasJoiningWords = moment.localeData().longDateFormat('ll').includes('[');
  return moment(value).format(isYearFirst() || hasJoiningWords ? 'L' : 'll');
}

/** Jan 14, with the year unless it is this one. */
export function formatDate(value: MomentInput): string {
  const date = moment(value);
  return date.format(date.isSame(moment(), 'year') ? getMonthDayFormat() : 'll');
}

/** Thursday, January 14, 2027, or Thu, Jan 14, 2027. */
export function formatWeekdayDate(value: MomentInput, length: 'long' | 'short' = 'long'): string {
  const date = moment(value);
  return i18n.t('common.weekdayAndDate', {
    weekday: date.format(length === 'long' ? 'dddd' : 'ddd'),
    date: date.format(length === 'long' ? 'LL' : 'll'),
  });
}

export function formatTime(value: MomentInput): string {
  return moment(value).format('LT');
}

/** Yesterday, Today, Tomorrow or the date. */
export function formatDay(value: MomentInput): string {
  const key = (['yesterday', 'today', 'tomorrow'] as const)[getDayOffset(value) + 1];
  return key ? i18n.t(`common.${key}`) : formatDate(value);
}

export function formatDateTime(value: MomentInput): string {
  return i18n.t('common.dayAndTime', { day: formatDay(value), time: formatTime(value) });
}

function isInLastWeek(value: MomentInput): boolean {
  const dayOffset = getDayOffset(value);
  return dayOffset < 0 && dayOffset > -7;
}

/** Like formatDay(), but with the weekday for the rest of the last week. */
export function formatPastDay(value: MomentInput): string {
  const hasWeekday = isInLastWeek(value) && getDayOffset(value) < -1;
  return hasWeekday ? moment(value).format('dddd') : formatDay(value);
}

/** A short stamp for a past instant: the time today, the weekday this week, else the date. */
export function formatTimestamp(value: MomentInput): string {
  if (getDayOffset(value) === 0) return formatTime(value);
  return isInLastWeek(value) ? moment(value).format('ddd') : formatDate(value);
}
