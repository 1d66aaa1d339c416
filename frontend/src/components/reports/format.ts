import { getCountOptions } from '../../utils/plurals';
import moment from 'moment';

import { i18n } from '../../i18n';
import type { DealFigure, ForecastReport } from '../../services/generated/api';
import { type DateRange, formatRange } from '../../utils/dateRanges';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatNumber, formatTotals } from '../../utils/money';
import { joinDetails } from '../../utils/text';

type PeriodUnit = ForecastReport['unit'];

export function formatRate(rate: number): string {
  return i18n.t('reports.percent', { number: formatNumber(rate * 100, 0) });
}

function formatDealCount(count: number): string {
  return i18n.t('reports.dealCount', getCountOptions(count));
}

/** 3 deals · $1,200 + €300. */
export function formatFigure({ count, totals }: DealFigure): string {
  return joinDetails(formatDealCount(count), formatTotals(totals));
}

export function formatAxisLabel({ from }: DateRange, unit: PeriodUnit): string {
  if (unit === 'day' || unit === 'week') return formatDate(from);
  return moment(from).format(unit === 'month' ? 'MMM' : 'YYYY');
}

/** Names a whole month, and gives the days of any other period. */
export function formatPeriod(period: DateRange): string {
  const [first, last] = [moment(period.from), moment(period.to)];
  const isWholeMonth = first.date() === 1 && last.isSame(first.clone().endOf('month'), 'day');
  return isWholeMonth ? formatMonth(first) : formatRange(period);
}
