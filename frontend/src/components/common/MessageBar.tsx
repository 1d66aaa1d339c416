import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../styles/tokens';

const DURATION_MS = 5000;
/** Leaves time to hear the message and to reach Undo. */
const SCREEN_READER_DURATION_MS = 30_000;
/** Clears the tab bar or a form's buttons. */
const FOOTER_CLEARANCE = 72;

interface MessageBarProps {
  text: string;
  isScreenReaderEnabled: boolean;
  onUndo?: () => void;
  onDismiss(): void;
}

/** The snackbar, above the keyboard. Screens show it through useFeedback(). */
export function MessageBar({ text, isScreenReaderEnabled, onUndo, onDismiss }: MessageBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Snackbar adds the bottom inset, which the keyboard's height includes.
  const keyboardOffset = useKeyboardState(({ height }) => Math.max(0, height - insets.bottom));
  useAnnouncement(text);
  return (
    <Snackbar
      visible
      // A live region exists only on Android, where it would repeat the announcement.
      accessibilityLiveRegion="none"
      duration={onUndo && isScreenReaderEnabled ? SCREEN_READER_DURATION_MS : DURATION_MS}
      onDismiss={onDismiss}
      action={onUndo && { label: t('common.undo'), onPress: onUndo }}
      wrapperStyle={{ bottom: FOOTER_CLEARANCE + keyboardOffset }}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.chip },
});
