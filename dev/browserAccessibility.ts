import { AccessibilityInfo } from 'react-native';

/** react-native-web always reports a screen reader. The preview shows a phone without one. */
export function disableScreenReaderMode(): void {
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  AccessibilityInfo.addEventListener = () => ({ remove: () => undefined }) as never;
}
