import { countTokenCharacters, labelMergeFields, parseTemplate } from '../template';

const FIELDS = [
  { name: 'firstName', label: 'First name', defaultFallback: 'there' },
  { name: 'company', label: 'Company' },
  { name: 'custom.company', label: 'Company' },
  { name: 'custom.budget', label: 'R&D <budget>' },
];

test.each(['{{firstName}}', '{{ firstName | friend }}'])('%s is displayed by label', (token) => {
  expect(labelMergeFields(`Hi ${token}!`, FIELDS)).toBe('Hi {First name}!');
});

test('a token with an unknown name is displayed as stored', () => {
  expect(labelMergeFields('{{data.item}}', FIELDS)).toBe('{{data.item}}');
});

describe.each([false, true])('with isHtml %s', (isHtml) => {
  test.each([
    'Hi {{firstName|there}}, thanks {{firstName|a lot}} {{firstName}} {{ firstName | there }}',
    '{{company}} and {{custom.company|$& co}}',
    'A literal {First name} beside {{firstName}}',
    '{{{firstName}}} {{First name}} {{data.item}} { } {',
    '<p><a href="https://example.com/?b={{custom.budget|a &amp; b}}">{{custom.budget}}</a></p>',
  ])('%s round-trips', (text) => {
    const template = parseTemplate(text, FIELDS, isHtml);
    expect(template.serializeText(template.displayedText)).toBe(text);
  });
});

test('a new token gets the default fallback', () => {
  expect(parseTemplate('', FIELDS).serializeText('{First name}')).toBe('{{firstName|there}}');
});

test('a repeated token gets the fallback that the text already has', () => {
  const template = parseTemplate('{{firstName|you}}', FIELDS);
  expect(template.serializeText(`{First name} ${template.insertions[0]?.text}`)).toBe(
    '{{firstName|you}} {{firstName|you}}',
  );
});

test('a partly formatted token is serialized whole', () => {
  const template = parseTemplate('', FIELDS, true);
  expect(template.serializeText('<b>Hi {First</b>&nbsp;name}')).toBe(
    '<b>Hi {{firstName|there}}</b>',
  );
});

test.each([
  ['dear friend ', '<p>{{firstName|dear friend }}</p>'],
  ['', '<p>{{firstName}}</p>'],
  ['<you> & {me}', '<p>{{firstName|you &amp; me}}</p>'],
])('the fallback "%s" is stored as %s', (fallback, expected) => {
  const template = parseTemplate('<p>{{firstName|there}}</p>', FIELDS, true);
  expect(template.tokens.map((token) => template.replaceFallback(token, fallback))).toEqual([
    expected,
  ]);
});

test.each([
  ['Hi {First nme}, {{company}}', '{First nme}'],
  ['Hi {First name', '{First name'],
  ['Hi {{firstName}} {{data.item}}', undefined],
])('the invalid token in "%s" is %s', (text, expected) => {
  expect(parseTemplate(text, FIELDS).findInvalidToken()).toBe(expected);
});

test('countTokenCharacters counts the stored form of each token', () => {
  expect(countTokenCharacters('Hi {{firstName|🏡}} of {{company}} {x}')).toBe(26);
});

describe('a prefix field', () => {
  const fields = [{ name: 'data.', label: 'Data', isPrefix: true }];

  test('is displayed with its key', () => {
    expect(labelMergeFields('Ship {{data.item|it}}', fields)).toBe('Ship {Data: item}');
  });

  test('stores a typed key', () => {
    expect(parseTemplate('', fields).serializeText('{Data: sku}')).toBe('{{data.sku}}');
  });

  test.each(['{{data.item|it}} {{data.item}}', '{Data: item} {{data.item}}', '{{data.}}'])(
    'keeps %s in a round trip',
    (text) => {
      const template = parseTemplate(text, fields);
      expect(template.serializeText(template.displayedText)).toBe(text);
    },
  );

  test('has no insertion', () => {
    expect(parseTemplate('', fields).insertions).toEqual([]);
  });
});
