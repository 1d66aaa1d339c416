import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatTimestamp } from '../../utils/dates';
import { Text } from '../common/Text';

interface UnreadStampProps {
  time: string;
  isUnread: boolean;
}

/** The end of a row: its time, with a dot while it is unread. */
export function UnreadStamp({ time, isUnread }: UnreadStampProps) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().primary;
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? layout.row : styles.stamp}>
      <Text variant="secondary" color={isUnread ? 'primary' : 'secondary'}>
        {formatTimestamp(time)}
      </Text>
      {isUnread && (
        <View role="img" aria-label={t('inbox.unread')} style={[styles.dot, { backgroundColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'flex-end', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
