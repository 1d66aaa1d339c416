import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SyncIssueCard } from '../../components/sync/SyncIssueCard';
import { resources } from '../../features/registry';
import { applyEdits } from '../../store/overlay';
import type { QueuedEdit } from '../../store/queue';
import { useAppSelector } from '../../store/workspaceStore';

/** The queue can hold thousands of edits. The next ones appear as these leave it. */
const MAX_VISIBLE_COUNT = 50;

function describeEdits(edits: QueuedEdit[]) {
  return edits.slice(0, MAX_VISIBLE_COUNT).flatMap((edit) => {
    const resource = resources.find(({ name }) => name === edit.resourceName);
    if (!resource) return [];
    const label = resource.getLabel(applyEdits(resource, edit.record, [edit]) ?? edit.record);
    return [{ edit, resource, label }];
  });
}

export default function SyncIssuesScreen() {
  const { t } = useTranslation();
  const queue = useAppSelector((state) => state.queue);
  const failedEdits = queue.filter((edit) => edit.error);
  const waitingEdits = queue.filter((edit) => !edit.error);
  return (
    <Screen title={t('sync.title')}>
      <ScrollContent>
        {queue.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        )}
        {describeEdits(failedEdits).map((issue) => (
          <SyncIssueCard key={issue.edit.sequence} {...issue} />
        ))}
        {waitingEdits.length > 0 && (
          <Section title={t('sync.waitingCount', { count: waitingEdits.length })}>
            <Card>
              {describeEdits(waitingEdits).map(({ edit, label }) => (
                <ListRow
                  key={edit.sequence}
                  title={label}
                  subtitle={t(`sync.actions.${edit.action}`)}
                  leading={<IconTile icon="cloud-upload-outline" tone="neutral" />}
                />
              ))}
            </Card>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
