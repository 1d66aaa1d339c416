import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, radius, spacing, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Spans the screen with square corners. */
  isBanner?: boolean;
}

export function Notice({ message, tone = 'info', icon, action, isBanner }: NoticeProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  const isLargeText = useIsLargeText();
  // A banner does not scroll, so in large text it omits its icon to keep the action in the row.
  const isSingleRow = isLargeText && isBanner && action !== undefined;
  const isWide = isLargeText && !isSingleRow;
  const defaultIcon = tone === 'error' ? 'alert-circle-outline' : 'information-outline';
  useAnnouncement(tone === 'error' && message);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live={tone === 'error' ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor }, !isBanner && styles.rounded]}
    >
      {!isSingleRow && <Icon name={icon ?? defaultIcon} color={tone} size={20} />}
      <Text
        variant="action"
        color={tone}
        style={[layout.fill, styles.message, isWide && styles.wideMessage]}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      >
        {message}
      </Text>
      {action && (
        <Touchable hitSlop={14} onPress={() => action.onPress()}>
          <Text
            variant="action"
            color={tone}
            style={styles.action}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    // An action that would squeeze the message wraps under it.
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rounded: { borderRadius: radius.field },
  // A fallback font, as for Arabic, may lack the medium weight that marks an action elsewhere.
  action: { fontWeight: '700' },
  message: { minWidth: '50%', fontWeight: '400' },
  wideMessage: { minWidth: '80%' },
});
