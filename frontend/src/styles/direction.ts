import { I18nManager, type TextStyle } from 'react-native';

/** Converts between a distance from the left edge of `width` and one from its start edge. */
export function mirrorOffset(offset: number, width: number): number {
  return I18nManager.isRTL ? width - offset : offset;
}

/** A TextInput's default alignment follows the system language, and `textAlign` is not swapped. */
export function getInputAlignment(): TextStyle {
  return { textAlign: I18nManager.isRTL ? 'right' : 'left' };
}
