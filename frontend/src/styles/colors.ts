import type { Palette, Tone } from './tokens';

/** The named colors of text and icons. */
export type ContentColor =
  | Tone
  | 'text'
  | 'secondary'
  | 'primary'
  | 'onPrimary'
  | 'appBar'
  | 'onAppBar'
  | 'onAppBarSecondary';

export function resolveColor(palette: Palette, color: ContentColor): string {
  if (color === 'secondary') return palette.secondaryText;
  return color in palette.tones
    ? palette.tones[color as Tone].text
    : palette[color as Exclude<ContentColor, Tone | 'secondary'>];
}
