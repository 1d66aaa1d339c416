import { formatFileSize, isViewable, splitExtension } from '../fileTypes';

it.each([
  [0, '0 B'],
  [1023, '1,023 B'],
  [1536, '1.5 KB'],
  [200 * 1024 * 1024, '200 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

it.each([
  ['offer.v2.pdf', ['offer.v2', '.pdf']],
  ['Visit 12.05', ['Visit 12.05', '']],
  ['.profile', ['.profile', '']],
])('splits the extension from %s', (name, expected) => {
  expect(splitExtension(name)).toEqual(expected);
});

it.each(['text/html', 'image/svg+xml'])('does not display %s', (contentType) => {
  expect(isViewable(contentType)).toBe(false);
});
