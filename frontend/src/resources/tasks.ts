import type { Task, TaskRequest, TasksListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { getDayOffset } from '../utils/dates';
import { STAFF_ROLES } from '../utils/roles';
import { includesText } from '../utils/text';

export type DueGroup = NonNullable<TasksListApiArg['due']>;

export function getDueGroup({ done, dueAt }: Task): DueGroup {
  if (done) return 'done';
  const dayOffset = dueAt ? getDayOffset(dueAt) : 1;
  return dayOffset < 0 ? 'overdue' : dayOffset === 0 ? 'today' : 'upcoming';
}

/** A task that an older release cached has no `recurrence`. */
export function isRecurring(task: Task): boolean {
  return (task.recurrence ?? 'none') !== 'none';
}

export const tasksResource: Resource<Task, TasksListApiArg, TaskRequest> = {
  name: 'tasks',
  defaults: {
    title: '',
    description: '',
    dueAt: null,
    done: false,
    completedAt: null,
    recurrence: 'none',
    recurrenceInterval: 1,
    contactId: null,
    contactName: null,
    dealId: null,
    dealTitle: null,
    assigneeId: null,
  },
  getLabel: (task) => task.title,
  filters: {
    search: (task, search) => includesText(task.title, search),
    due: (task, group) => getDueGroup(task) === group,
    dueFrom: ({ dueAt }, time) => dueAt === null || Date.parse(dueAt) >= Date.parse(time),
    dueBefore: ({ dueAt }, time) => dueAt !== null && Date.parse(dueAt) < Date.parse(time),
  },
  orderings: {
    ...TIMESTAMP_ORDERINGS,
    dueAt: ({ dueAt }) => (dueAt ? Date.parse(dueAt) : Infinity),
  },
  defaultOrdering: 'dueAt',
  isRestorable: true,
  formRoute: 'TaskForm',
  fieldLabelsKey: 'tasks.fields',
  workingSet: {
    roles: STAFF_ROLES,
    maxCount: 500,
    getParams: (assigneeId) => ({ assigneeId, done: false, ordering: '-updatedAt' }),
  },
};
