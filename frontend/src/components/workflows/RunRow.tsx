import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { WorkflowRun } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { StatusPill } from './StatusPill';

export function RunRow({ run }: { run: WorkflowRun }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastStep = run.steps.find(({ status }) => status === 'failed' || status === 'stopped');
  return (
    <ListRow
      leading={
        run.contactName ? <Avatar name={run.contactName} /> : <IconTile icon="play" tone="violet" />
      }
      title={run.contactName ?? t('workflows.noContact')}
      subtitle={joinDetails(formatDateTime(run.startedAt), run.stopReason || lastStep?.message)}
      subtitleLines={2}
      trailing={<StatusPill status={run.status} />}
      onPress={() => navigation.navigate('WorkflowRun', { id: run.id })}
    />
  );
}
