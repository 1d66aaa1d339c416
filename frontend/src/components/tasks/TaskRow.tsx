import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useNextTaskPrompt } from '../../hooks/useNextTaskPrompt';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { getDueGroup, tasksResource } from '../../resources/tasks';
import type { Task } from '../../services/generated/api';
import { TOUCH_TARGET } from '../../styles/tokens';
import { formatDateTime, formatDay, formatTime } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RecurrenceMark } from './RecurrenceMark';

const DUE_FORMATS = {
  overdue: formatDay,
  today: formatTime,
  upcoming: formatDateTime,
  done: formatDay,
};

export function TaskRow({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { updateRecord } = useRecordActions(tasksResource);
  const promptNextTask = useNextTaskPrompt();
  const group = getDueGroup(task);
  const dueText = task.dueAt && DUE_FORMATS[group](task.dueAt);
  const subject = task.contactName ?? task.dealTitle;

  async function toggleDone(): Promise<void> {
    const undoMessage = t(task.done ? 'tasks.reopened' : 'tasks.completed');
    const isQueued = await updateRecord(task, { done: !task.done }, { undoMessage });
    if (!isQueued || task.done) return;
    haptics.playSuccess();
    await promptNextTask(task);
  }

  return (
    <ListRow
      title={task.title}
      titleColor={task.done ? 'secondary' : undefined}
      subtitle={
        <SyncStatus recordId={task.id}>
          {(dueText || subject) && (
            <>
              <Text variant="secondary" color={group === 'overdue' ? 'error' : undefined}>
                {dueText}
              </Text>
              {dueText && subject ? ` · ${subject}` : subject}
            </>
          )}
        </SyncStatus>
      }
      trailing={<RecurrenceMark task={task} />}
      leadingControl={
        <Touchable
          role="checkbox"
          aria-checked={task.done}
          aria-label={task.title}
          style={styles.checkbox}
          onPress={toggleDone}
        >
          <Icon
            name={task.done ? 'check-circle' : 'checkbox-blank-circle-outline'}
            color={task.done ? 'success' : 'secondary'}
          />
        </Touchable>
      }
      onPress={() => navigation.navigate('TaskForm', { id: task.id })}
    />
  );
}

export const renderTaskRow = (task: Task) => <TaskRow task={task} />;

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
