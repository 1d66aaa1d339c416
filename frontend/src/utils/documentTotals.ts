/** Live totals while editing. The server's compute_totals() passes the same test vectors. */
import Big from 'big.js';

import type { Line } from '../services/generated/api';

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

export function getCurrencyDigits(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

function getExactAmount({ qty, unitPrice, discountRate }: Line): Big {
  return Big(qty).times(unitPrice).times(Big(1).minus(discountRate));
}

export function computeLineAmount(line: Line, currency: string): string {
  return getExactAmount(line).round(getCurrencyDigits(currency), Big.roundHalfUp).toFixed();
}

export function computeTotals(lines: Line[], currency: string): Totals {
  const digits = getCurrencyDigits(currency);
  const sumLines = (getValue: (line: Line) => Big) =>
    lines.reduce((sum, line) => sum.plus(getValue(line)), Big(0)).round(digits, Big.roundHalfUp);
  const subtotal = sumLines(getExactAmount);
  const tax = sumLines((line) => getExactAmount(line).times(line.taxRate));
  return {
    subtotal: subtotal.toFixed(digits),
    tax: tax.toFixed(digits),
    total: subtotal.plus(tax).toFixed(digits),
  };
}
