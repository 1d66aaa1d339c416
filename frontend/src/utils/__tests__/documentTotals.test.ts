import vectors from '../../../../backend/onefold/finance/tests/total_vectors.json';
import { computeTotals } from '../documentTotals';

it.each(vectors)('matches the server: $name', ({ lines, currency, expected }) => {
  const { subtotal, tax, total } = computeTotals(
    lines.map(([qty = '', unitPrice = '', taxRate = '', discountRate = '']) => ({
      desc: 'Item',
      qty,
      unitPrice,
      taxRate,
      discountRate,
    })),
    currency,
  );
  expect([subtotal, tax, total]).toEqual(expected);
});
