import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { renderTaskRow } from '../../components/tasks/TaskRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import { hasRowsOrError } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { type DueGroup, tasksResource } from '../../resources/tasks';
import { TEAM_ROLES } from '../../utils/roles';

type TaskGroup = DueGroup | 'open';

const GROUPS: TaskGroup[] = ['open', 'overdue', 'today', 'upcoming', 'done'];

export default function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, role } = useWorkspace();
  const [group, setGroup] = useState<TaskGroup>('open');
  const [assigneeId, setAssigneeId] = useState<string | undefined>(user.id);
  const assigneeSheet = useDisclosure();
  const ordering = group === 'done' ? '-updatedAt' : 'dueAt';
  const groupFilter = group === 'open' ? { done: false } : { due: group };
  const list = useRecordList(tasksResource, { ...groupFilter, assigneeId, ordering });
  const assigneeOptions = [
    { value: user.id, label: t('tasks.mine') },
    { value: undefined, label: t('common.everyone') },
    ...useMembers()
      .members.filter(({ userId }) => userId !== user.id)
      .map(({ userId, displayName }) => ({ value: userId, label: displayName })),
  ];
  const assigneeLabel = t('tasks.fields.assigneeId');
  const addTask = () => navigation.navigate('TaskForm');
  return (
    <Screen
      title={t('tasks.title')}
      subtitle={assigneeOptions.find(({ value }) => value === assigneeId)?.label}
      titleMenu={
        TEAM_ROLES.includes(role)
          ? { label: assigneeLabel, arrowPosition: 'subtitle', onPress: assigneeSheet.open }
          : undefined
      }
      fab={
        hasRowsOrError(list) && {
          label: t('tasks.task'),
          accessibilityLabel: t('tasks.add'),
          onPress: addTask,
        }
      }
    >
      <ChipRow
        options={GROUPS.map((value) => ({ value, label: t(`tasks.groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      <PagedList
        key={group}
        list={list}
        renderRow={renderTaskRow}
        empty={{
          icon: 'check-circle-outline',
          title: t(`tasks.empty.${group}`),
          message: t('tasks.emptyMessage'),
          action: { label: t('tasks.add'), icon: 'plus', onPress: addTask },
        }}
      />
      <OptionSheet
        {...assigneeSheet.props}
        title={assigneeLabel}
        options={assigneeOptions}
        value={assigneeId}
        onSelect={setAssigneeId}
      />
    </Screen>
  );
}
