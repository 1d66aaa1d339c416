import vectors from '../../../../backend/onefold/contacts/tests/search_vectors.json';
import { applyLanguage, LANGUAGE_CODES } from '../../i18n';
import { contactsResource } from '../../resources/contacts';
import { matchesContactSearch } from '../contactSearch';
import { sumByCurrency } from '../dealTotals';
import { getWebUrl, normalizeServerUrl } from '../links';
import { formatList } from '../lists';
import { formatCompactMoney, formatDecimalInput, parseDecimalInput } from '../money';
import { addBreakOpportunities } from '../text';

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

it.each([
  ['en', 999_999, '$999,999'],
  ['en', 999_999.6, '$1M'],
  ['en', 1_240_000, '$1.2M'],
  ['en', 999_960_000, '$1B'],
  ['en', -2.5e9, '-$2.5B'],
  ['en', 3.1e12, '$3.1T'],
  ['en', 5e15, '$5,000T'],
  ['de', 2.5e9, '2,5 Mrd. $'],
  ['es', 2.5e9, '2,5 mil M US$'],
  ['ja', 1_240_000, '$124万'],
  ['ja', 12_345_678, '$1,235万'],
  ['ja', 2.5e9, '$25億'],
  ['zh-hans', 3.1e12, 'US$3.1万亿'],
])('in %s, abbreviates %d as %s', (language, amount, expected) => {
  applyLanguage(language);
  expect(formatCompactMoney(amount, 'USD').replace(/\s/g, ' ')).toBe(expected);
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

it.each([
  ['en', 'a, b'],
  ['ja', 'a、b'],
  ['ar', 'a، b'],
])('joins a list with the comma of %s', (language, expected) => {
  applyLanguage(language);
  expect(formatList(['a', 'b'])).toBe(expected);
});

it('adds break opportunities only inside email addresses', () => {
  const text = addBreakOpportunities('@Maya: 1.50 to ana@example.com.');
  expect(text.replaceAll('\u200b', '|')).toBe('@Maya: 1.50 to ana|@example|.com.');
});
