import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useTranslation } from 'react-i18next';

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
import { type ImportStepProps, isDealImport } from './importData';
import { useImportRequests } from './useImportRequests';

/** Socket events also refresh the import. Polling covers a socket that is down. */
const POLLING_INTERVAL_MS = 2000;

export function ProgressStep({ job }: ImportStepProps) {
  const { t } = useTranslation();
  const { id, fileName, status, rowCount, processedCount } = job;
  const { isRunning, runConfirmed } = useConfirmedAction();
  const { stopImport } = useImportRequests(job);
  const isDeals = isDealImport(job);
  const pollingInterval = POLLING_INTERVAL_MS;
  api.useContactImportsRetrieveQuery({ id }, { pollingInterval, skip: isDeals });
  api.useDealImportsRetrieveQuery({ id }, { pollingInterval, skip: !isDeals });

  function confirmStop(): void {
    const question = {
      title: t('imports.stopTitle'),
      message: t(isDeals ? 'imports.deals.stopMessage' : 'imports.stopMessage'),
      confirmLabel: t('imports.stop'),
      cancelLabel: t('imports.keepImporting'),
    };
    void runConfirmed(question, stopImport);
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
          onPress={confirmStop}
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
        <ImportCounts job={job} />
      </ScrollContent>
    </Screen>
  );
}
