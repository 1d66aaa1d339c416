import * as v from 'valibot';

import { applyLanguage } from '../../../i18n';
import { formatLineText, lineSchema, parseLineText } from '../lines';

const TEXT = { desc: 'Audit', qty: '1', unitPrice: '35', taxRate: '', discountRate: '' };

afterEach(() => applyLanguage('en'));

it('reads a price typed with a decimal comma in Spanish', () => {
  applyLanguage('es');
  expect(parseLineText({ ...TEXT, unitPrice: '35,00' }, false).unitPrice).toBe('35.00');
});

it.each(['8.875', '8,875', '8.875 %'])('reads the percentage %s as a fraction', (taxRate) => {
  expect(parseLineText({ ...TEXT, taxRate }, false).taxRate).toBe('0.08875');
});

it('keeps a discount through its form', () => {
  const line = { desc: 'Loyalty', qty: '1', unitPrice: '-20.5', taxRate: '0.1', discountRate: '0' };
  expect(parseLineText(formatLineText(line), true)).toEqual(line);
});

it.each([{ taxRate: '101' }, { qty: '-1' }, { unitPrice: '' }, { unitPrice: '1.23456' }])(
  'refuses %j',
  (values) => {
    expect(v.safeParse(lineSchema, { ...TEXT, ...values }).success).toBe(false);
  },
);
