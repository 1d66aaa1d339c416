/** Converts a line between the API's decimal strings and the text that a person types. */
import Big from 'big.js';
import * as v from 'valibot';

import { i18n } from '../../i18n';
import type { CatalogItem, Deal, Line } from '../../services/generated/api';
import { computeTotals, getCurrencyDigits } from '../../utils/documentTotals';
import {
  formatDecimalInput,
  formatMoney,
  formatNumber,
  parseDecimalInput,
} from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { anyValue, requiredText } from '../../utils/validation';

export const MAX_LINE_COUNT = 200;

function decimalText(pattern: RegExp, getError: () => string) {
  return v.pipe(
    v.string(),
    v.check((text) => pattern.test(parseDecimalInput(text) ?? ''), getError),
  );
}

const priceText = decimalText(/^\d{1,12}(\.\d{1,4})?$/, () => i18n.t('common.invalidAmount'));

const percentText = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (text) => !text || /^(100(\.0+)?|\d{1,2}(\.\d{1,4})?)$/.test(parsePercentText(text) ?? ''),
    () => i18n.t('common.outOfRange', { min: 0, max: 100 }),
  ),
);

export const lineSchema = v.object({
  desc: requiredText(500),
  qty: decimalText(/^\d{1,9}(\.\d{1,4})?$/, () => i18n.t('finance.lines.invalidQuantity')),
  unitPrice: priceText,
  taxRate: percentText,
  discountRate: percentText,
});

export type LineText = v.InferOutput<typeof lineSchema>;

/** A percentage has no thousands, so 8.875 is a fraction in every language. */
function parsePercentText(text: string): string | null {
  const value = text.replace(',', '.').replace(/[\s%]/g, '');
  return /^\d*\.?\d+$/.test(value) ? Big(value).toFixed() : null;
}

export function parseRateInput(text: string): string {
  return Big(parsePercentText(text) ?? 0)
    .div(100)
    .toFixed();
}

function formatRateInput(rate: string): string {
  return Big(rate).eq(0) ? '' : formatDecimalInput(Big(rate).times(100).toFixed());
}

export function formatRate(rate: string): string {
  return i18n.t('finance.percentage', { value: formatNumber(Big(rate).times(100).toFixed()) });
}

/** A fixed discount is a line with a negative price. Its form shows the price without the sign. */
export function isDiscount(line: Line): boolean {
  return line.unitPrice.startsWith('-');
}

export function formatLineText(line: Line): LineText {
  return {
    desc: line.desc,
    qty: formatDecimalInput(line.qty),
    unitPrice: formatDecimalInput(line.unitPrice.replace('-', '')),
    taxRate: formatRateInput(line.taxRate),
    discountRate: formatRateInput(line.discountRate),
  };
}

export function parseLineText(text: LineText, isNegative: boolean): Line {
  return {
    desc: text.desc,
    qty: parseDecimalInput(text.qty) ?? '0',
    unitPrice:
      (isNegative ? '-' : '') + (parseDecimalInput(text.unitPrice)?.replace('-', '') ?? '0'),
    taxRate: parseRateInput(text.taxRate),
    discountRate: parseRateInput(text.discountRate),
  };
}

export function createCatalogLine({ desc, unitPrice, taxRate }: CatalogItem): Line {
  return { desc, unitPrice, taxRate, qty: '1', discountRate: '0' };
}

/** The initial lines of a document for `deal`: one for its value, or none when that is zero. */
export function createDealLines(deal: Deal | undefined): Line[] {
  if (!deal || Big(deal.value).eq(0)) return [];
  return [{ desc: deal.title, unitPrice: deal.value, qty: '1', taxRate: '0', discountRate: '0' }];
}

/** Keeps the decimals that a unit price has beyond the currency's own. */
export function formatUnitPrice(unitPrice: string, currency: string): string {
  const isWhole = Big(unitPrice).round(getCurrencyDigits(currency)).eq(unitPrice);
  return isWhole ? formatMoney(unitPrice, currency) : `${formatNumber(unitPrice)} ${currency}`;
}

export function describeLine(line: Line, currency: string): string {
  const hasRate = (rate: string) => !Big(rate).eq(0);
  return joinDetails(
    !isDiscount(line) && `${formatNumber(line.qty)} × ${formatUnitPrice(line.unitPrice, currency)}`,
    hasRate(line.discountRate) &&
      i18n.t('finance.lines.discountOf', { rate: formatRate(line.discountRate) }),
    hasRate(line.taxRate) && i18n.t('finance.lines.taxOf', { rate: formatRate(line.taxRate) }),
  );
}

export const linesSchema = v.pipe(
  anyValue<Line[]>(),
  v.check(
    (lines) => {
      // The sign does not depend on the currency.
      const { subtotal, tax } = computeTotals(lines, 'USD');
      return Number(subtotal) >= 0 && Number(tax) >= 0;
    },
    () => i18n.t('finance.lines.negativeTotal'),
  ),
);

/** A typed amount above zero. */
export const positiveAmountText = v.pipe(
  priceText,
  v.check(
    (text) => Number(parseDecimalInput(text)) !== 0,
    () => i18n.t('common.invalidAmount'),
  ),
);
