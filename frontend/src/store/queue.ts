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

export interface Confirmation {
  edit: QueuedEdit;
  record: BaseRecord | null;
  confirmedAt: number;
}

function omitSequences(state: QueuedEdit[], sequences: number[]): QueuedEdit[] {
  const omitted = new Set(sequences);
  return (original(state) ?? []).filter((edit) => !omitted.has(edit.sequence));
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
    editsConfirmed: (state, action: PayloadAction<Confirmation[]>) =>
      omitSequences(
        state,
        action.payload.map(({ edit }) => edit.sequence),
      ),
  },
});

export const { editStored, editsDiscarded, editsConfirmed } = queueSlice.actions;

function refersToAny({ body }: QueuedEdit, ids: string[]): boolean {
  if (ids.length === 0) return false;
  const text = JSON.stringify(body);
  return ids.some((id) => text.includes(id));
}

/** Lists the edits that neither have failed nor depend on one that has, in order. */
export function listSendableEdits(queue: QueuedEdit[]): QueuedEdit[] {
  const blockedIds = new Set<string>();
  const uncreatedIds: string[] = [];
  return queue.filter((edit) => {
    const { error, record, action } = edit;
    if (!error && !blockedIds.has(record.id) && !refersToAny(edit, uncreatedIds)) return true;
    blockedIds.add(record.id);
    if (action === 'create') uncreatedIds.push(record.id);
    return false;
  });
}
