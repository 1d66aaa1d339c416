import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { selectEditsById, useAppSelector } from '../../store/workspaceStore';
import { Icon } from './Icon';
import { Text } from './Text';

interface SyncStatusProps {
  recordId: string;
  /** The row's second line while the record has no unsent edit. */
  children?: ReactNode;
  /** The most lines of `children`. */
  lineCount?: number;
}

/** A row's second line. An edit that is being sent online shows nothing, so rows do not flicker. */
export function SyncStatus({ recordId, children, lineCount = 1 }: SyncStatusProps) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => {
    const edits = selectEditsById(state).get(recordId);
    if (edits?.some((edit) => edit.error)) return 'failed';
    return edits && !state.connection.isOnline ? 'waiting' : 'synced';
  });
  if (status === 'synced') {
    return children ? (
      <Text variant="secondary" numberOfLines={lineCount}>
        {children}
      </Text>
    ) : null;
  }
  const color = status === 'failed' ? 'error' : 'secondary';
  return (
    <View style={styles.status}>
      <Icon
        name={status === 'failed' ? 'sync-alert' : 'cloud-upload-outline'}
        color={color}
        size={14}
      />
      <Text variant="secondary" color={color} numberOfLines={1}>
        {t(`sync.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
