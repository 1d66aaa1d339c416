import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { meetingsResource } from '../../resources/meetings';
import { tasksResource } from '../../resources/tasks';
import type { BusyTime, Meeting } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import { formatList } from '../../utils/lists';
import type { Period } from '../../utils/meetingTimes';
import { joinDetails } from '../../utils/text';
import { useMembers } from '../../hooks/useMembers';
import { type ListState, usePagedList } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';

const PAGE_SIZE = 200;

export interface CalendarEntry extends Period {
  id: string;
  kind: 'meeting' | 'task' | 'busy';
  title: string;
  details: string;
  tone: Tone;
  onPress?(): void;
}

function getMeetingTone(meeting: Meeting): Tone {
  if (meeting.isBookedOnline) return 'info';
  return meeting.location ? 'success' : 'violet';
}

function useAllPages<Item>(list: ListState<Item>): ListState<Item> {
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => loadMore(), [list.items]);
  return list;
}

/** Lists the meetings and linked busy times that overlap `period`, for one member or all. */
export function useCommitments({ startAt, endAt }: Period, userId: string | undefined) {
  const params = { endsAfter: startAt, startsBefore: endAt, limit: PAGE_SIZE };
  const meetings = useRecordList(meetingsResource, {
    ...params,
    hostId: userId,
    status: 'scheduled',
  });
  const busyTimes = usePagedList<BusyTime>('/busy-times', { ...params, userId });
  return { meetings: useAllPages(meetings), busyTimes: useAllPages(busyTimes) };
}

/** Lists what the calendar draws in `period`. Without `userId` it is the whole team's. */
export function useCalendarEntries(period: Period, userId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getName } = useMembers();
  const { meetings, busyTimes } = useCommitments(period, userId);
  const dueRange = { dueFrom: period.startAt, dueBefore: period.endAt };
  const tasks = useAllPages(
    useRecordList(tasksResource, {
      ...dueRange,
      assigneeId: userId,
      done: false,
      limit: PAGE_SIZE,
    }),
  );
  const getMemberName = (id: string | null) => !userId && getName(id);

  const entries: CalendarEntry[] = [
    ...meetings.items.map((meeting) => ({
      ...meeting,
      kind: 'meeting' as const,
      details: joinDetails(
        getMemberName(meeting.hostId),
        formatList(meeting.attendeeNames),
        meeting.isBookedOnline && t('scheduling.meeting.bookedOnline'),
      ),
      tone: getMeetingTone(meeting),
      onPress: () => navigation.navigate('Meeting', { id: meeting.id }),
    })),
    ...tasks.items.map((task) => ({
      id: task.id,
      kind: 'task' as const,
      title: task.title,
      startAt: moment(task.dueAt).toISOString(),
      endAt: moment(task.dueAt).add(1, 'second').toISOString(),
      details: joinDetails(t('tasks.task'), getMemberName(task.assigneeId), task.contactName),
      tone: 'warning' as const,
      onPress: () => navigation.navigate('TaskForm', { id: task.id }),
    })),
    ...busyTimes.items.map((busyTime) => ({
      ...busyTime,
      kind: 'busy' as const,
      title: t('scheduling.calendar.busy'),
      details: getMemberName(busyTime.userId) || t('scheduling.calendar.fromLinkedCalendar'),
      tone: 'neutral' as const,
    })),
  ];
  return {
    entries,
    isLoading: meetings.isLoading,
    error: meetings.error,
    refresh: () => Promise.all([meetings, tasks, busyTimes].map((list) => list.refresh())),
  };
}
