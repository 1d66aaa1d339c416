import { splitMatches } from '../highlights';

const listMatches = (text, query) =>
  splitMatches(text, query)
    .filter((part) => part.isMatch)
    .map((part) => part.text);

it.each([
  ['Ana Álvarez', 'alvarez ana', ['Ana', 'Álvarez']],
  ['Große Straße 5', 'strasse', ['Straße']],
  ['Chloe\u0301 🙂 Martin', 'chloe martin', ['Chloe\u0301', 'Martin']],
  ['a.b axb', 'a.b', ['a.b']],
  ['Ana', ' ', []],
])('marks the matches in %s of "%s"', (text, query, expectedMatches) => {
  expect(listMatches(text, query)).toEqual(expectedMatches);
});
