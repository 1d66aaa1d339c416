import { createSelector } from '@reduxjs/toolkit';

import { isRecurring, tasksResource } from '../resources/tasks';
import type { Deal, Task } from '../services/generated/api';
import { mergeRecords } from '../store/overlay';
import {
  selectEditsById,
  selectTable,
  useAppSelector,
  type WorkspaceState,
} from '../store/workspaceStore';

/** Says whether each deal that has an unsent task edit has an open task, going by the cache. */
const selectUnsentTaskStates = createSelector(
  (state: WorkspaceState) => selectTable<Task>(state, tasksResource.name),
  selectEditsById,
  (table, editsById) => {
    const states = new Map<string | null, boolean>();
    for (const edit of [...editsById.values()].flat()) {
      if (edit.resourceName !== tasksResource.name) continue;
      const task = { ...edit.record, ...edit.body } as Task;
      const expectsSuccessor = task.done && isRecurring(task) && edit.action !== 'delete';
      states.set(task.dealId, states.get(task.dealId) || expectsSuccessor);
    }
    if (states.size === 0) return states;
    const local = { table, editsById };
    for (const task of mergeRecords<Task>(tasksResource, { done: false }, undefined, local)) {
      if (states.has(task.dealId)) states.set(task.dealId, true);
    }
    return states;
  },
);

/** A deal that an older release cached has no `hasOpenTask`, and gets no mark. */
export function useLacksNextTask({ id, status, hasOpenTask }: Deal): boolean {
  const unsentState = useAppSelector((state) => selectUnsentTaskStates(state).get(id));
  return status === 'open' && (unsentState ?? hasOpenTask) === false;
}
