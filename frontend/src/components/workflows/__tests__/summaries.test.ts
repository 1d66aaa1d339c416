import { i18n } from '../../../i18n';
import { describeAmount } from '../summaries';

const amount = { name: 'amount', kind: 'money' };
const catalog = {
  actions: [
    { type: 'create_invoice', parameters: [amount, { name: 'dealId', kind: 'deal' }] },
    { type: 'record_payment', parameters: [amount, { kind: 'invoice', required: true }] },
  ],
};

function describeStepAmount(type, params, recordKinds = []) {
  return describeAmount(catalog, { type, params }, recordKinds, 'EUR', i18n.t);
}

test("an amount defaults to the organization's currency", () => {
  expect(describeStepAmount('create_invoice', { amount: '1500' })).toBe('€1,500');
});

test("a step's currency overrides the deal's", () => {
  const params = { amount: '1500', currency: 'GBP' };
  expect(describeStepAmount('create_invoice', params, ['deal'])).toBe('£1,500');
});

test("an amount takes the currency of the run's deal", () => {
  expect(describeStepAmount('create_invoice', { amount: '1500' }, ['deal'])).toBe(
    '1,500 · In the deal’s currency',
  );
});

test("a payment takes its invoice's currency", () => {
  expect(describeStepAmount('record_payment', { amount: '20.5' })).toBe(
    '20.5 · In the invoice’s currency',
  );
});

test('a templated amount has no summary', () => {
  expect(describeStepAmount('create_invoice', { amount: '{{data.total}}' })).toBe('');
});
