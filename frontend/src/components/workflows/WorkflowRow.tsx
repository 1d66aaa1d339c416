import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { workflowsResource } from '../../resources/workflows';
import type { Workflow } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { formatDateTime } from '../../utils/dates';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Switch } from '../common/Switch';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { hasEmailStep } from './stepList';

export function WorkflowRow({ workflow }: { workflow: Workflow }) {
  const { id, name, enabled, lastRunAt, failedRunCount, problems } = workflow;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const { updateRecord } = useRecordActions(workflowsResource);
  const openEditor = () => navigation.navigate('Workflow', { id });
  const isIncomplete = problems.length > 0;
  const { organization } = useWorkspace();
  const needsAddress = !organization.address && hasEmailStep(workflow.steps);

  function changeEnabled(value: boolean): void {
    const canEnable = !(isIncomplete || needsAddress);
    if (!value || canEnable) return void updateRecord(workflow, { enabled: value });
    showMessage(t(isIncomplete ? 'workflows.finishFirst' : 'workflows.addressFirst'));
    openEditor();
  }

  function getDetail(): string {
    if (isIncomplete) return t('workflows.incomplete');
    if (needsAddress) return t('workflows.needsAddress');
    if (!lastRunAt) return t('workflows.noRuns');
    return t('workflows.lastRun', { time: formatDateTime(lastRunAt) });
  }

  return (
    <ListRow
      title={name}
      subtitle={
        <>
          <SyncStatus recordId={id}>{getDetail()}</SyncStatus>
          {failedRunCount > 0 && (
            <Text variant="secondary" color="error">
              {t('workflows.failedCount', { count: failedRunCount })}
            </Text>
          )}
        </>
      }
      leading={<IconTile icon="sitemap" tone={enabled ? 'violet' : 'neutral'} />}
      trailingControl={
        <View style={styles.toggle}>
          <Switch label={name} value={enabled} onChange={changeEnabled} />
        </View>
      }
      onPress={openEditor}
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingEnd: spacing.sm } });
