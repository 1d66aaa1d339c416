import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatNumber } from '../../utils/money';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { ImportCounts } from './ImportCounts';
import type { ImportStepProps } from './importData';

/** Socket events also refresh the import. Polling covers a socket that is down. */
const POLLING_INTERVAL_MS = 2000;

export function ProgressStep({ contactImport }: ImportStepProps) {
  const { t } = useTranslation();
  const { id, fileName, status, rowCount, processedCount } = contactImport;
  const { confirm } = useFeedback();
  const { isRunning, runAction } = useOnlineAction();
  const [stopImport] = api.useContactImportsStopCreateMutation();
  api.useContactImportsRetrieveQuery({ id }, { pollingInterval: POLLING_INTERVAL_MS });

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('imports.stopTitle'),
      message: t('imports.stopMessage'),
      confirmLabel: t('imports.stop'),
      cancelLabel: t('imports.keepImporting'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => stopImport({ id }).unwrap());
  }

  return (
    <Screen
      title={t('imports.states.running')}
      subtitle={fileName}
      footer={
        <Button
          variant="outlined"
          label={t('imports.stop')}
          isLoading={isRunning}
          style={layout.fill}
          onPress={() => void confirmStop()}
        />
      }
    >
      <ScrollContent>
        <Card variant="padded">
          <Text variant="title">
            {status === 'queued'
              ? t('imports.queued')
              : t('imports.progress', {
                  processed: formatNumber(processedCount),
                  total: formatNumber(rowCount),
                })}
          </Text>
          <ProgressBar progress={processedCount / rowCount} label={t('imports.states.running')} />
          <Text variant="secondary">{t('imports.progressHelp')}</Text>
        </Card>
        <ImportCounts contactImport={contactImport} />
      </ScrollContent>
    </Screen>
  );
}
