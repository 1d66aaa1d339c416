import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const BATCH_DELAY_MS = 150;
const pendingTexts = new Set<string>();

/** A new announcement interrupts the previous one, so the errors of one render are joined. */
function queueAnnouncement(text: string): void {
  if (pendingTexts.size === 0) {
    setTimeout(() => {
      AccessibilityInfo.announceForAccessibility([...pendingTexts].join('\n'));
      pendingTexts.clear();
    }, BATCH_DELAY_MS);
  }
  pendingTexts.add(text);
}

/** Has the screen reader speak `text` when it appears or changes. `role="alert"` alone is silent. */
export function useAnnouncement(text: string | false | undefined): void {
  useEffect(() => {
    if (text) queueAnnouncement(text);
  }, [text]);
}
