/** The newest server copy of every record that the app has seen, by resource and id. */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { type Confirmation, editsConfirmed } from './queue';
import type { BaseRecord } from './resource';

const MAX_WRITE_COUNT = 500;

export interface RecordTable<Item = BaseRecord> {
  byId: Record<string, Item>;
  /** When the server confirmed this phone's last write to each recently written record. */
  writtenAt: Record<string, number>;
}

export type RecordsState = Record<string, RecordTable>;

export const EMPTY_TABLE: RecordTable<never> = { byId: {}, writtenAt: {} };

interface ReceivedRecords {
  name: string;
  records: BaseRecord[];
  /** Cached records that the response shows to be deleted. */
  removedIds?: string[];
  requestedAt: number;
}

function applyConfirmations(stored: RecordTable, confirmations: Confirmation[]): RecordTable {
  const byId = { ...stored.byId };
  const writtenAt = new Map(Object.entries(stored.writtenAt));
  for (const { edit, record, confirmedAt } of confirmations) {
    // An edit to a merged record returns the survivor, which has another id.
    if (record?.id !== edit.record.id) delete byId[edit.record.id];
    if (record) byId[record.id] = record;
    for (const id of [edit.record.id, record?.id ?? edit.record.id]) {
      // Deleting first moves the id to the end, so the first key is always the oldest write.
      writtenAt.delete(id);
      writtenAt.set(id, confirmedAt);
    }
  }
  return { byId, writtenAt: Object.fromEntries([...writtenAt].slice(-MAX_WRITE_COUNT)) };
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {} as RecordsState,
  reducers: {
    recordsReceived(state, { payload }: PayloadAction<ReceivedRecords>) {
      const stored: RecordTable = original(state)?.[payload.name] ?? EMPTY_TABLE;
      const table = (state[payload.name] ??= { byId: {}, writtenAt: {} });
      const isCurrent = (id: string) => (stored.writtenAt[id] ?? 0) <= payload.requestedAt;
      for (const record of payload.records) {
        const known = stored.byId[record.id];
        const isOlder = known && Date.parse(record.updatedAt) < Date.parse(known.updatedAt);
        if (isCurrent(record.id) && !isOlder && !isEqual(known, record)) {
          table.byId[record.id] = record;
        }
      }
      payload.removedIds?.filter(isCurrent).forEach((id) => delete table.byId[id]);
    },
  },
  extraReducers(builder) {
    builder.addCase(editsConfirmed, (state, { payload }) => {
      for (const name of new Set(payload.map(({ edit }) => edit.resourceName))) {
        const confirmations = payload.filter(({ edit }) => edit.resourceName === name);
        state[name] = applyConfirmations(original(state)?.[name] ?? EMPTY_TABLE, confirmations);
      }
    });
  },
});

export const { recordsReceived } = recordsSlice.actions;
