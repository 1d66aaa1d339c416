import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ProgressBar } from '../../components/common/ProgressBar';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonText } from '../../components/common/SkeletonText';
import { Text } from '../../components/common/Text';
import { ExportRow } from '../../components/settings/ExportRow';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api, type ExportJob, useExportsCreateMutation } from '../../services/generated/api';

const POLLING_INTERVAL_MS = 1500;

function isUnfinished({ status }: ExportJob): boolean {
  return status === 'queued' || status === 'running';
}

export default function ExportScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.exportsList, {});
  const [createExport] = useExportsCreateMutation();
  const { runAction, isRunning } = useOnlineAction();
  const runningJob = query.data?.results.find(isUnfinished);
  const finishedJobs = query.data?.results.filter((job) => !isUnfinished(job)) ?? [];
  const hasRunningJob = runningJob !== undefined;
  const { refresh } = query;

  // The socket announces the result. Progress in between is polled.
  useEffect(() => {
    if (!hasRunningJob) return;
    const timer = setInterval(() => void refresh(), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasRunningJob, refresh]);

  const title = t('settings.export.title');
  return (
    <QueryScreen skeleton={<SkeletonText />} query={query} title={title}>
      {() => (
        <Screen title={title}>
          <ScrollContent onRefresh={refresh}>
            <Card variant="padded">
              <IconTile icon="folder-zip" tone="teal" />
              <Text variant="title">{t('settings.export.heading')}</Text>
              <Text color="secondary">{t('settings.export.description')}</Text>
              {runningJob ? (
                <>
                  <ProgressBar progress={runningJob.progress / 100} label={title} />
                  <Text variant="secondary">
                    {t('settings.export.running', { percent: runningJob.progress })}
                  </Text>
                </>
              ) : (
                <Button
                  icon="tray-arrow-up"
                  label={title}
                  isLoading={isRunning}
                  onPress={() => void runAction(() => createExport().unwrap())}
                />
              )}
            </Card>
            {finishedJobs.length > 0 && (
              <Section
                title={t('settings.export.recent')}
                description={t('settings.export.retention')}
              >
                <Card>
                  {finishedJobs.map((job) => (
                    <ExportRow key={job.id} job={job} />
                  ))}
                </Card>
              </Section>
            )}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
