import { getActiveLanguage, getFormatLocale, i18n } from '../i18n';
import type { AmountUnits } from '../i18n/languages';
import type { Money } from '../services/generated/api';

const THOUSAND_UNITS: AmountUnits = { small: 1e6, medium: 1e9, large: 1e12 };

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify([getFormatLocale(), options]);
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(getFormatLocale(), options);
  formatters.set(key, formatter);
  return formatter;
}

export function formatNumber(value: number | string, maximumFractionDigits = 4): string {
  return getFormatter({ maximumFractionDigits }).format(Number(value));
}

export function isCurrencyCode(text: string): boolean {
  return /^[A-Z]{3}$/.test(text);
}

/** Formats with the currency's minor unit: $110.00. */
export function formatMoney(amount: number | string, currency: string): string {
  return getFormatter({ style: 'currency', currency }).format(Number(amount));
}

function formatWithDigits(amount: number, currency: string, maximumFractionDigits: number): string {
  const options = { currency, minimumFractionDigits: 0, maximumFractionDigits };
  return getFormatter({ style: 'currency', ...options }).format(amount);
}

/** Omits the decimals of a whole amount: $640,000. */
export function formatShortMoney(amount: number | string, currency: string): string {
  return Number.isInteger(Number(amount))
    ? formatWithDigits(Number(amount), currency, 0)
    : formatMoney(amount, currency);
}

/** Abbreviates from a million: $1.2M. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactMoney(amount: number | string, currency: string): string {
  const value = Number(amount);
  if (Math.round(Math.abs(value)) < 1e6) return formatWithDigits(value, currency, 0);
  const { amountUnits = THOUSAND_UNITS } = getActiveLanguage();
  // Rounding first turns 999.96M into 1B.
  const magnitude = Math.abs(Number(value.toPrecision(4)));
  const unit =
    (['large', 'medium'] as const).find((name) => magnitude >= amountUnits[name]) ?? 'small';
  const unitCount = value / amountUnits[unit];
  const text = formatWithDigits(unitCount, currency, Math.abs(unitCount) < 1000 ? 1 : 0);
  return text.replace(/\d(?=\D*$)/, (digit) => digit + i18n.t(`common.amountSuffixes.${unit}`));
}

/** Lists one amount per currency, since sums never mix currencies. */
export function formatTotals(totals: Money[], format = formatShortMoney): string {
  return totals.map((total) => format(total.amount, total.currency)).join(' + ');
}

function getDecimalSeparator(): string {
  return formatNumber(1.5).charAt(1);
}

/** Turns a decimal string into the text that a person would type: 35,50 in Spanish. */
export function formatDecimalInput(value: string): string {
  const trimmed = value.includes('.') ? value.replace(/\.0+$/, '') : value;
  return trimmed.replace('.', getDecimalSeparator());
}

/** Replaces what Arabic, Japanese and Chinese keyboards type with ASCII digits and separators. */
export function convertToLatinDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, '');
}

/**
 * Turns typed text into a decimal string, or null. Either separator can mark the decimals, since
 * keypads differ. Only where both readings are possible (1.234) does the locale decide.
 */
export function parseDecimalInput(text: string): string | null {
  const compact = convertToLatinDigits(text).replace(/[\s'’]/g, '');
  const isGrouped = /^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/.exec(compact);
  if (isGrouped && (isGrouped[2] || isGrouped[1] !== getDecimalSeparator())) {
    return compact.replace(/[.,]/g, '');
  }
  const match = /^(-?)(\d*|\d{1,3}([.,])\d{3}(?:\3\d{3})*)(?:([.,])(\d*))?$/.exec(compact);
  if (!match || !/\d/.test(compact) || (match[3] && match[3] === match[4])) return null;
  const [, sign = '', whole = '', , , fraction] = match;
  return `${sign}${whole.replace(/[.,]/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}
