import { splitMatches, splitParagraphs } from '../transcripts';

describe('splitMatches', () => {
  it('finds a match in any case and with any accents', () => {
    expect(splitMatches('Ana Álvarez y alvarez', 'ALVA')).toEqual([
      'Ana ',
      'Álva',
      'rez y ',
      'alva',
      'rez',
    ]);
  });

  it('keeps positions after a letter that folds to two', () => {
    expect(splitMatches('Straße 5', '5')).toEqual(['Straße ', '5', '']);
  });
});

describe('splitParagraphs', () => {
  it.each(['It has a garden. ', 'no punctuation here ', '庭があります'])(
    'splits and keeps all of "%s"',
    (unit) => {
      const text = unit.repeat(200);
      const paragraphs = splitParagraphs([{ startSeconds: 0, text }]).map((each) => each.text);
      expect(paragraphs.length).toBeGreaterThan(1);
      expect(paragraphs.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    },
  );
});
