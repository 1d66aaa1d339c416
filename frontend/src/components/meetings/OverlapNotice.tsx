import { useTranslation } from 'react-i18next';

import { formatList } from '../../utils/lists';
import { useCommitments } from '../calendar/useCalendarEntries';
import { formatTime } from '../../utils/dates';
import type { Period } from '../../utils/meetingTimes';
import { Notice } from '../common/Notice';

interface OverlapNoticeProps extends Period {
  hostId: string;
  /** The meeting being edited. */
  meetingId: string | undefined;
}

export function OverlapNotice({ startAt, endAt, hostId, meetingId }: OverlapNoticeProps) {
  const { t } = useTranslation();
  const { meetings, busyTimes } = useCommitments({ startAt, endAt }, hostId);
  const names = [
    ...meetings.items.filter(({ id }) => id !== meetingId),
    ...busyTimes.items.map((busyTime) => ({ ...busyTime, title: t('scheduling.calendar.busy') })),
  ].map((overlap) => `${overlap.title} (${formatTime(overlap.startAt)})`);
  if (names.length === 0) return null;
  const message = t('scheduling.meeting.overlaps', { names: formatList(names.slice(0, 3)) });
  return <Notice tone="warning" icon="alert-outline" message={message} />;
}
