import { darkPalette, lightPalette } from '../tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const [darker, lighter] = pair.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text a contrast of 4.5 in the %s theme', (_name, palette) => {
  const tones = Object.values(palette.tones);
  const texts = [
    palette.text,
    palette.secondaryText,
    palette.primary,
    ...tones.map(({ text }) => text),
  ];
  const surfaces = [
    palette.background,
    palette.surface,
    palette.raisedSurface,
    palette.sunkenSurface,
  ];
  const pairs = [
    ...texts.flatMap((text) => surfaces.map((surface) => [text, surface])),
    ...tones.map(({ text, fill }) => [text, fill]),
    [palette.onAppBar, palette.appBar],
    [palette.onAppBarSecondary, palette.appBar],
    [palette.onPrimary, palette.primary],
    // Rows, bubbles and columns on a tinted fill.
    ...[palette.selected, ...tones.map(({ fill }) => fill)].flatMap((fill) =>
      [palette.text, palette.secondaryText, palette.primary, palette.tones.error.text].map(
        (text) => [text, fill],
      ),
    ),
    [palette.tones.info.text, palette.selected],
    [palette.onSnackbar, palette.snackbar],
    [palette.snackbarAction, palette.snackbar],
  ];
  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives field outlines a contrast of 3 in the %s theme', (_name, palette) => {
  expect(getContrast([palette.outline, palette.surface])).toBeGreaterThanOrEqual(3);
});
