/** Pure functions from the user's tasks and meetings to the alerts that announce them. */
import moment from 'moment';

import { i18n } from '../../i18n';
import type { Alert } from '../../services/alerts';
import type {
  Meeting,
  MeetingsListApiArg,
  Task,
  TasksListApiArg,
} from '../../services/generated/api';
import { formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import type { QueuedEdit } from '../queue';

const RECORD_LIMIT = 100;
const MINUTE_MS = 60_000;

/** A stored format. */
export interface Reminder {
  resource: 'tasks' | 'meetings';
  recordId: string;
  title: string;
  detail: string;
  /** When the task is due or the meeting starts. */
  startAt: string;
}

/** How long before a record its alert appears, in minutes. Null means no alert. */
export type LeadMinutes = Record<Reminder['resource'], number | null>;

export interface AlertScope {
  userId: string;
  organizationId: string;
}

export interface TimedAlert {
  alert: Alert;
  time: number;
}

const getDayStart = () => moment().startOf('day').toISOString();

export function getTaskParams(assigneeId: string): TasksListApiArg {
  return { assigneeId, done: false, dueFrom: getDayStart(), limit: RECORD_LIMIT };
}

export function getMeetingParams(hostId: string): MeetingsListApiArg {
  return { hostId, status: 'scheduled', endsAfter: getDayStart(), limit: RECORD_LIMIT };
}

export function listReminders(tasks: Task[], meetings: Meeting[]): Reminder[] {
  const taskReminders = tasks.flatMap(({ id, title, dueAt, contactName }): Reminder[] =>
    dueAt
      ? [{ resource: 'tasks', recordId: id, title, detail: contactName ?? '', startAt: dueAt }]
      : [],
  );
  const meetingReminders = meetings.map(({ id, title, startAt, location }): Reminder => ({
    resource: 'meetings',
    recordId: id,
    title,
    detail: location,
    startAt,
  }));
  return [...taskReminders, ...meetingReminders];
}

/** Every alert's id starts with this, so that one organization's alerts can be removed. */
export function getAlertIdPrefix({ userId, organizationId }: AlertScope): string {
  return `${userId}:${organizationId}:`;
}

export function buildTimedAlerts(
  scope: AlertScope,
  reminders: Reminder[],
  leadMinutes: LeadMinutes,
): TimedAlert[] {
  return reminders.flatMap(({ resource, recordId, title, detail, startAt }) => {
    const minutes = leadMinutes[resource];
    if (minutes === null) return [];
    const time = Date.parse(startAt) - minutes * MINUTE_MS;
    const summary = i18n.t(`notifications.reminders.${resource}`, { time: formatTime(startAt) });
    const alert = {
      id: `${getAlertIdPrefix(scope)}${recordId}:${time}`,
      title,
      body: joinDetails(summary, detail),
      target: { ...scope, resource, recordId },
    };
    return [{ alert, time }];
  });
}

/** Whether `edit` gives a future time to a task or a meeting of `userId`. */
export function setsReminderTime({ resourceName, record, body }: QueuedEdit, userId: string) {
  // This runs for every queued edit on every store action.
  if (!body.dueAt && !body.startAt) return false;
  const { assigneeId, hostId } = { ...record, ...body } as Partial<Task & Meeting>;
  const isFuture = (time: unknown) => Date.parse(String(time)) > Date.now();
  return (
    (resourceName === 'tasks' && assigneeId === userId && isFuture(body.dueAt)) ||
    (resourceName === 'meetings' && hostId === userId && isFuture(body.startAt))
  );
}
