import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { i18n } from '../../i18n';
import type { Campaign } from '../../services/generated/api';
import { formatDate, formatTime } from '../../utils/dates';
import { formatNumber } from '../../utils/money';

export const CHANNEL_ICONS = { email: 'email-outline', sms: 'message-text-outline' } as const;

/** The wall-clock time in `timeZone`, as the API reads a time without an offset. */
export function toWallClock(instant: string | number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('YYYY-MM-DDTHH:mm');
}

export function formatInTimeZone(instant: string, timeZone: string): string {
  const time = moment.tz(instant, timeZone);
  return i18n.t('common.dayAndTime', { day: formatDate(time), time: formatTime(time) });
}

export const formatTimeZone = (timeZone: string) => timeZone.replace(/_/g, ' ');

export function formatShare(count: number, total: number): string {
  return i18n.t('campaigns.percentage', { value: Math.round(total && (100 * count) / total) });
}

export function formatProgress({ total, pending }: Campaign['stats']): string {
  const values = { done: formatNumber(total - pending), total: formatNumber(total) };
  return i18n.t('campaigns.progress', values);
}
