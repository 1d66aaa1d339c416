import { I18nManager, type TextStyle } from 'react-native';

/** Converts between a distance from the left edge of `width` and one from its start edge. */
export function mirrorOffset(offset: number, width: number): number {
  return I18nManager.isRTL ? width - offset : offset;
}

/** React Native swaps `textAlign` in a right-to-left Text, but not in a TextInput. */
export function getInputAlignment(): TextStyle {
  return { textAlign: I18nManager.isRTL ? 'right' : 'auto' };
}
