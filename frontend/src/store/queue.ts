/** The offline queue: every record edit that the server has not yet confirmed, in order. */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../services/apiError';
import type { BaseRecord, Values } from './resource';

/** A stored format: later releases must read these entries. */
export interface QueuedEdit {
  /** The position in the queue, and the suffix of the storage key. */
  sequence: number;
  idempotencyKey: string;
  resourceName: string;
  action: 'create' | 'update' | 'delete' | 'restore';
  /** The record as it was before the edit or, for a create, as it will be. */
  record: BaseRecord;
  body: Values;
  baseValues: Values;
  /** Read-only fields to show with the edit, such as the name that goes with a contactId. */
  preview: Values;
  /** Set when the server has refused the edit, which then waits under Sync issues. */
  error?: ApiError;
}

interface Confirmation {
  edit: QueuedEdit;
  record: BaseRecord | null;
  confirmedAt: number;
}

function omitSequences(state: QueuedEdit[], sequences: number[]): QueuedEdit[] {
  return (original(state) ?? []).filter((edit) => !sequences.includes(edit.sequence));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as QueuedEdit[],
  reducers: {
    /** Adds `edit`, or replaces the one with its sequence, and removes `supersededSequences`. */
    editStored(state, action: PayloadAction<{ edit: QueuedEdit; supersededSequences?: number[] }>) {
      const { edit, supersededSequences = [] } = action.payload;
      const others = omitSequences(state, [edit.sequence, ...supersededSequences]);
      return [...others, edit].sort((first, second) => first.sequence - second.sequence);
    },
    editsDiscarded: (state, action: PayloadAction<number[]>) =>
      omitSequences(state, action.payload),
    editConfirmed: (state, action: PayloadAction<Confirmation>) =>
      omitSequences(state, [action.payload.edit.sequence]),
  },
});

export const { editStored, editsDiscarded, editConfirmed } = queueSlice.actions;

/** Returns the first edit that neither has failed nor depends on one that has. */
export function findSendableEdit(queue: QueuedEdit[]): QueuedEdit | undefined {
  const blockedIds = new Set<string>();
  const uncreatedIds: string[] = [];
  for (const edit of queue) {
    const needsUncreatedRecord = uncreatedIds.some((id) => JSON.stringify(edit.body).includes(id));
    if (!edit.error && !blockedIds.has(edit.record.id) && !needsUncreatedRecord) return edit;
    blockedIds.add(edit.record.id);
    if (edit.action === 'create') uncreatedIds.push(edit.record.id);
  }
  return undefined;
}
