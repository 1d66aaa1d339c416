/** Keeps the cached records in step with list responses, and prefetches the working set. */
import type { AxiosInstance } from 'axios';

import type { Page } from '../services/listApi';
import { recordsReceived } from './records';
import { type AnyResource, type BaseRecord, createComparator, createMatcher } from './resource';
import { selectTable, type WorkspaceState, type WorkspaceStore } from './workspaceStore';

const PAGE_SIZE = 200;

export interface ListSnapshot {
  /** The list's rows from its first one on. */
  records: BaseRecord[];
  isComplete: boolean;
  requestedAt: number;
}

/** Caches the rows, and drops cached records that belong in their range but are not there. */
export function storeList(resource: AnyResource, params: object, snapshot: ListSnapshot) {
  return (dispatch: WorkspaceStore['dispatch'], getState: () => WorkspaceState): void => {
    const { records, isComplete, requestedAt } = snapshot;
    const ids = new Set(records.map((record) => record.id));
    const isMatch = createMatcher(resource, params);
    const compare = createComparator(resource, params);
    const lastRecord = records.at(-1);
    const removedIds = Object.values(selectTable<BaseRecord>(getState(), resource.name).byId)
      .filter((record) => !ids.has(record.id) && isMatch(record))
      .filter((record) => isComplete || (lastRecord && compare(record, lastRecord) < 0))
      .map((record) => record.id);
    dispatch(recordsReceived({ name: resource.name, records, removedIds, requestedAt }));
  };
}

export async function prefetchWorkingSet(
  resource: AnyResource,
  userId: string,
  store: WorkspaceStore,
  client: AxiosInstance,
): Promise<void> {
  if (!resource.workingSet) return;
  const { maxCount, getParams } = resource.workingSet;
  const params: object = getParams(userId);
  const requestedAt = Date.now();
  const records: BaseRecord[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null && records.length < maxCount) {
    const limit = Math.min(PAGE_SIZE, maxCount - records.length);
    const config = { params: { ...params, limit, cursor } };
    const { data } = await client.get<Page<BaseRecord>>(`/${resource.name}`, config);
    records.push(...data.results);
    cursor = data.nextCursor;
  }
  store.dispatch(storeList(resource, params, { records, isComplete: !cursor, requestedAt }));
}
