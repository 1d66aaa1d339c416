/** Offline search. It mirrors the server's, and both pass the same test vectors. */
import type { Contact } from '../services/generated/api';
import { foldText } from './text';

const MIN_PHONE_DIGIT_COUNT = 4;
const SHORT_ASCII_TERM = /^[!-~]{1,2}$/;

const searchTexts = new WeakMap<Contact, string>();
let lastSearch = { query: '', terms: [] as string[] };

const getDigits = (text: string) => text.replace(/\D/g, '');

function getSearchTerms(query: string): string[] {
  const digits = getDigits(query.replace('(0)', '')).replace(/^0+/, '');
  if (/^[\d\s()+./-]+$/.test(query) && digits.length >= MIN_PHONE_DIGIT_COUNT) return [digits];
  return foldText(query)
    .split(/[\s,]+/)
    .map((term) => (SHORT_ASCII_TERM.test(term) ? ` ${term}` : term));
}

function getSearchText(contact: Contact): string {
  let text = searchTexts.get(contact);
  if (text === undefined) {
    const { firstName, lastName, company, email, additionalEmails, phone } = contact;
    const phones = [phone, ...contact.additionalPhones].map(getDigits);
    const words = ['', firstName, lastName, company, email, ...additionalEmails, ...phones];
    text = foldText(words.join(' '));
    searchTexts.set(contact, text);
  }
  return text;
}

export function matchesContactSearch(contact: Contact, query: string): boolean {
  if (query !== lastSearch.query) lastSearch = { query, terms: getSearchTerms(query) };
  const text = getSearchText(contact);
  return lastSearch.terms.every((term) => text.includes(term));
}
