import { parseSearchText } from '../contactSchema';

test.each([
  ['Ana de la Cruz', { firstName: 'Ana', lastName: 'de la Cruz' }],
  ['ana@example.com', { firstName: '', email: 'ana@example.com' }],
  ['+1 (202) 555-0117', { firstName: '', phone: '+1 (202) 555-0117' }],
  ['', { firstName: '', lastName: '', email: '', phone: '' }],
])('the search text "%s" fills the matching fields', (text, expected) => {
  expect(parseSearchText(text)).toMatchObject(expected);
});
