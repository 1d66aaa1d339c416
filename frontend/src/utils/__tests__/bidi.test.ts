import { isolateLabel, resolveTextDirection } from '../bidi';

test.each(['+1 415 555 0100', '123@example.com', 'Call Ana.', 'Hi {الاسم}, thanks.'])(
  '%s stays left-to-right',
  (text) => {
    expect(resolveTextDirection(text)).toEqual({ text, direction: 'ltr' });
  },
);

test.each(['+1 415 555 0100', '(415) 555-0100', '123@example.com', 'https://example.com/', 'US$'])(
  '%s is isolated in an Arabic sentence',
  (token) => {
    expect(resolveTextDirection(`إلى ${token} الآن`).text).toBe(`إلى \u2066${token}\u2069 الآن`);
  },
);

test('an Arabic sentence that starts with a Latin name is right-to-left', () => {
  expect(resolveTextDirection('Ana دفعت')).toEqual({ text: '\u200fAna دفعت', direction: 'rtl' });
});

test('an Arabic date is separated from the Latin detail before it', () => {
  expect(resolveTextDirection('buyer · 29 ديسمبر').text).toBe('\u200fbuyer\u200f · 29 ديسمبر');
});

test('a Latin detail that starts with a number is isolated', () => {
  expect(resolveTextDirection('اليوم · 42 KB').text).toBe('اليوم\u200f · \u206642 KB\u2069');
});

test.each([
  ['See you at 10', 'ltr'],
  ['أراك غدًا', 'rtl'],
])('"%s" keeps its direction after an isolated label', (text, expectedDirection) => {
  expect(resolveTextDirection(`${isolateLabel('أنت')}: ${text}`).direction).toBe(expectedDirection);
});
