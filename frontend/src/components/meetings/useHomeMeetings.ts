import moment from 'moment';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { meetingsResource } from '../../resources/meetings';
import { getDayOffset } from '../../utils/dates';

const MAX_ROW_COUNT = 3;

/** Splits the user's upcoming meetings into the first of today's and those that follow. */
export function useHomeMeetings({ home, requestedAt }: HomeSlotProps) {
  const params = {
    hostId: useWorkspace().user.id,
    status: 'scheduled',
    endsAfter: moment().startOf('minute').toISOString(),
  } as const;
  const serverMeetings = home.upcomingMeetings ?? undefined;
  const meetings = useMergedRecords(meetingsResource, params, serverMeetings, requestedAt);
  const todayMeetings = meetings
    .filter((meeting) => getDayOffset(meeting.startAt) <= 0)
    .slice(0, MAX_ROW_COUNT);
  const laterMeetings = meetings.slice(todayMeetings.length).slice(0, MAX_ROW_COUNT);
  return { todayMeetings, laterMeetings };
}
