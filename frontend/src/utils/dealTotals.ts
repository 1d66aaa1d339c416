import Big from 'big.js';

import type { Deal, Money } from '../services/generated/api';

const toMoney = ({ value, currency }: Deal): Money => ({ amount: value, currency });

/** Adds amounts per currency, and omits the currencies that sum to zero. */
export function sumByCurrency(amounts: Money[]): Money[] {
  const sums = new Map<string, Big>();
  for (const { amount, currency } of amounts) {
    sums.set(currency, (sums.get(currency) ?? Big(0)).plus(amount));
  }
  return [...sums]
    .filter(([, sum]) => !sum.eq(0))
    .map(([currency, sum]) => ({ amount: sum.toFixed(), currency }));
}

export function scaleAmounts(amounts: Money[], factor: number): Money[] {
  return amounts.map((money) => ({ ...money, amount: Big(money.amount).times(factor).toFixed() }));
}

/** Corrects the server's `totals` for the difference between its deals and those shown. */
export function adjustTotals(totals: Money[], serverDeals: Deal[], shownDeals: Deal[]): Money[] {
  const removed = scaleAmounts(serverDeals.map(toMoney), -1);
  return sumByCurrency([...totals, ...removed, ...shownDeals.map(toMoney)]);
}
