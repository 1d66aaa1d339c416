import {
  appendText,
  completeMention,
  findTypedMention,
  getDisplayedBody,
  splitLinks,
} from '../messages';

describe('splitLinks', () => {
  it('leaves the punctuation after a link out of it', () => {
    expect(splitLinks('See (https://a.example/x?y=1).')).toEqual([
      'See (',
      'https://a.example/x?y=1',
      ').',
    ]);
  });

  it('links no scheme other than http and https', () => {
    expect(splitLinks('tel:123 onefold://mailbox')).toHaveLength(1);
  });
});

describe('findTypedMention', () => {
  it.each([
    ['@', ''],
    ['Ask @Le', 'Le'],
    ['Ask @Leo ', undefined],
    ['ana@exa', undefined],
  ])('reads %j as %j', (text, expected) => {
    expect(findTypedMention(text)).toBe(expected);
  });
});

it('completes only the last mention', () => {
  expect(completeMention('@Sam and @l', 'Leo Novak')).toBe('@Sam and @Leo Novak ');
});

it('appends text after one space', () => {
  expect(appendText('Book here: ', 'https://a.example')).toBe('Book here: https://a.example');
});

describe('getDisplayedBody', () => {
  const body = 'Spring offer\n\n-- \nAcme\nUnsubscribe: https://a.example/u';
  const campaignEmail = { body, channel: 'email', direction: 'out', isAutomated: true };

  it("omits a campaign email's footer", () => {
    expect(getDisplayedBody(campaignEmail)).toBe('Spring offer');
  });

  it.each([{ isAutomated: false }, { direction: 'in' }])(
    'keeps the signature with %j',
    (values) => {
      expect(getDisplayedBody({ ...campaignEmail, ...values })).toBe(body);
    },
  );
});
