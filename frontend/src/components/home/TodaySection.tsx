import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useAppNavigation } from '../../navigation/routes';
import { getDueGroup, tasksResource } from '../../resources/tasks';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { HomeMeetingRow } from '../meetings/HomeMeetingRow';
import { useHomeMeetings } from '../meetings/useHomeMeetings';
import { PendingRecordingRow } from '../recordings/PendingRecordingRow';
import { usePendingRecordings } from '../recordings/usePendingRecordings';
import { TaskRow } from '../tasks/TaskRow';

const MAX_ROW_COUNT = 6;

/** The user's due tasks, today's meetings, and recordings that are not uploaded yet. */
export default function TodaySection({ home, requestedAt }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { assigneeId: useWorkspace().user.id, done: false };
  const serverTasks = home.todayTasks ?? undefined;
  const tasks = useMergedRecords(tasksResource, params, serverTasks, requestedAt).filter(
    (task) => getDueGroup(task) !== 'upcoming',
  );
  const visibleTasks = tasks.slice(-MAX_ROW_COUNT);
  const unlistedCount = (home.dueTaskCount ?? 0) - (serverTasks?.length ?? 0);
  const hiddenCount = unlistedCount + tasks.length - visibleTasks.length;
  const { todayMeetings } = useHomeMeetings({ home, requestedAt });
  const recordings = usePendingRecordings();
  const openTasks = () => navigation.navigate('Tasks');
  return (
    <Section title={t('common.today')} action={{ label: t('tasks.all'), onPress: openTasks }}>
      <Card>
        {visibleTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('tasks.moreDue', { count: hiddenCount })}
            titleColor="primary"
            hasChevron
            onPress={openTasks}
          />
        )}
        {todayMeetings.map((meeting) => (
          <HomeMeetingRow key={meeting.id} meeting={meeting} isUnderToday />
        ))}
        {recordings.map((recording) => (
          <PendingRecordingRow key={recording.id} recording={recording} />
        ))}
        {tasks.length === 0 && todayMeetings.length === 0 && (
          <ListRow
            title={t('tasks.empty.today')}
            subtitle={t('tasks.add')}
            leading={<IconTile icon="check-all" tone="success" />}
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => navigation.navigate('TaskForm')}
          />
        )}
      </Card>
    </Section>
  );
}
