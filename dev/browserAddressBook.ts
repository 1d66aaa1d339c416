import type { AddressBook } from '../frontend/src/services/addressBook';

const PEOPLE = [
  ['Amara', 'Okafor', 'Okafor, Lane & Co', '(202) 555-0131', 'amara@example.com'],
  ['Björn', 'Lindqvist', '', '+46 70 174 06 05', ''],
  ['', '', 'City Plumbing', '202-555-0188', ''],
  ['Elena', 'Petrova', 'Petrova Interiors', '', 'elena@example.com'],
  ['Hiro', 'Tanaka', '', '202 555 0109', 'hiro@example.com'],
  ['Mum', '', '', '202 555 0155', ''],
] as const;

/** Setting `address-book` to `denied` in localStorage refuses the permission. */
const hasPermission = async () => localStorage.getItem('address-book') !== 'denied';

export const browserAddressBook: AddressBook = {
  hasPermission,
  requestPermission: hasPermission,
  listContacts: async () =>
    PEOPLE.map(([firstName, lastName, company, phone, email], index) => ({
      id: String(index),
      firstName,
      lastName,
      company,
      jobTitle: '',
      emails: email ? [email] : [],
      phones: phone ? [phone] : [],
      addressParts: [],
      website: '',
    })),
  createFile: (name, text) => ({
    uri: URL.createObjectURL(new Blob([text])),
    name,
    contentType: 'text/vcard',
  }),
};
