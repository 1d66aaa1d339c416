import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { api, type BulkAction } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatNumber } from '../../utils/money';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { useBulkResult } from './useBulkResult';

const POLLING_INTERVAL_MS = 1000;

const isRunning = (action: BulkAction) => action.status === 'running';

/** Shows the user's bulk actions while they run, and the result of each when it ends. */
export function BulkProgress() {
  const { t } = useTranslation();
  const { showResult, undoDeletion } = useBulkResult();
  const params = { userId: useWorkspace().user.id, limit: 10 };
  const actions = api.endpoints.bulkActionsList.useQueryState(params).data?.results;
  const pollingInterval = actions?.some(isRunning) ? POLLING_INTERVAL_MS : 0;
  api.endpoints.bulkActionsList.useQuerySubscription(params, { pollingInterval });
  const runningIds = useRef<string[]>([]);

  const showEndedActions = useEffectEvent((latest: BulkAction[]) => {
    // A deletion that Undo stopped has ended without a result.
    latest
      .filter((action) => runningIds.current.includes(action.id))
      .filter((action) => action.status === 'failed' || action.processedCount === action.totalCount)
      .forEach(showResult);
    runningIds.current = latest.filter(isRunning).map((action) => action.id);
  });
  useEffect(() => showEndedActions(actions ?? []), [actions]);

  return actions?.filter(isRunning).map((action) => {
    const label = t('contacts.bulk.progress', {
      done: formatNumber(action.processedCount),
      total: formatNumber(action.totalCount),
    });
    return (
      <Card key={action.id} variant="padded" style={styles.card}>
        <View style={layout.row}>
          <Text variant="action" style={layout.fill}>
            {label}
          </Text>
          {action.type === 'delete' && (
            <Button variant="text" label={t('common.undo')} onPress={() => undoDeletion(action)} />
          )}
        </View>
        <ProgressBar progress={action.processedCount / action.totalCount} label={label} />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
