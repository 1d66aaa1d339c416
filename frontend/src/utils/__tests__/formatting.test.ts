import vectors from '../../../../backend/onefold/contacts/tests/search_vectors.json';
import { applyLanguage, LANGUAGE_CODES } from '../../i18n';
import { contactsResource } from '../../resources/contacts';
import { matchesContactSearch } from '../contactSearch';
import { sumByCurrency } from '../dealTotals';
import { getWebUrl, normalizeServerUrl } from '../links';
import { formatCompactMoney, formatDecimalInput, parseDecimalInput } from '../money';

afterEach(() => applyLanguage('en'));

it.each(vectors.cases)('finds the same contacts as the server for %j', (query, expectedNames) => {
  const contacts = vectors.contacts.map((values) => ({ ...contactsResource.defaults, ...values }));
  const matches = contacts.filter((contact) => matchesContactSearch(contact, query));
  expect(matches.map((contact) => contact.firstName)).toEqual(expectedNames);
});

it.each([
  ['es', '35,00', '35.00'],
  ['en', '35,00', '35.00'],
  ['es', '1.234', '1234'],
  ['en', '1.234', '1.234'],
  ['en', '1,234', '1234'],
  ['es', '0.125', '0.125'],
  ['es', '1.234,56', '1234.56'],
  ['en', '1,234,567.8', '1234567.8'],
  ['en', '1 250', '1250'],
  ['en', '.5', '0.5'],
  ['en', '1,23,4', null],
  ['en', '1.234.56', null],
  ['ar', '١٬٢٥٠٫٥', '1250.5'],
  ['ja', '１，２５０', '1250'],
  ['fr', '1\u202f250,50', '1250.50'],
  ['en', 'ten', null],
  ['en', '.', null],
])('in %s, reads %j as %j', (language, text, expected) => {
  applyLanguage(language);
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each(LANGUAGE_CODES)('in %s, reads back an amount that it put in a field', (language) => {
  applyLanguage(language);
  expect(parseDecimalInput(formatDecimalInput('1.250'))).toBe('1.250');
});

it('abbreviates millions', () => {
  expect(formatCompactMoney('1240000.00', 'USD')).toBe('$1.2M');
});

it('abbreviates in units of 10,000 in Japanese', () => {
  applyLanguage('ja');
  expect(formatCompactMoney('1240000', 'JPY')).toBe('￥124万');
});

it('sums each currency separately and exactly', () => {
  const amounts = [
    ['0.10', 'USD'],
    ['100', 'JPY'],
    ['0.20', 'USD'],
  ];
  expect(sumByCurrency(amounts.map(([amount, currency]) => ({ amount, currency })))).toEqual([
    { amount: '0.3', currency: 'USD' },
    { amount: '100', currency: 'JPY' },
  ]);
});

it.each([
  [' CRM.example.com/sign-in ', 'https://crm.example.com'],
  ['http://nas.local:8000/', 'http://nas.local:8000'],
  ['not an address', ''],
])('reads the server address %j as %j', (address, expected) => {
  expect(normalizeServerUrl(address)).toBe(expected);
});

it("opens a contact's website only as a web address", () => {
  expect(getWebUrl('tel:555')).toBe('https://tel:555');
});
