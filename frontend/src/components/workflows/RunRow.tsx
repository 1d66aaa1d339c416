import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { WorkflowRun } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { StatusPill } from './StatusPill';

export function RunRow({ run }: { run: WorkflowRun }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastStep = run.steps.find(({ status }) => status === 'failed' || status === 'stopped');
  const reason = run.stopReason || lastStep?.message;
  return (
    <ListRow
      leading={
        run.contactName ? <Avatar name={run.contactName} /> : <IconTile icon="play" tone="violet" />
      }
      title={run.contactName ?? t('workflows.noContact')}
      subtitle={
        <>
          <Text variant="secondary">{formatDateTime(run.startedAt)}</Text>
          {Boolean(reason) && (
            <Text variant="secondary" numberOfLines={2}>
              {reason}
            </Text>
          )}
        </>
      }
      trailing={<StatusPill status={run.status} />}
      onPress={() => navigation.navigate('WorkflowRun', { id: run.id })}
    />
  );
}
