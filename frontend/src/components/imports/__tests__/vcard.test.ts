import type { DeviceContact } from '../../../services/addressBook';
import { formatVcards } from '../vcard';

const emptyContact: DeviceContact = {
  id: '1',
  firstName: '',
  lastName: '',
  company: '',
  jobTitle: '',
  emails: [],
  phones: [],
  addressParts: [],
  website: '',
};

it('escapes separators and line breaks', () => {
  const text = formatVcards([{ ...emptyContact, company: 'Park, Reed;\nEND:VCARD' }]);
  expect(text).toContain('ORG:Park\\, Reed\\;\\nEND:VCARD\r\n');
});

it('omits blank properties', () => {
  expect(formatVcards([{ ...emptyContact, phones: ['555-0100'] }])).toBe(
    'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:555-0100\r\nTEL:555-0100\r\nEND:VCARD\r\n',
  );
});
