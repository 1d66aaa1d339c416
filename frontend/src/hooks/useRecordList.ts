import { useEffect, useEffectEvent } from 'react';

import type { BaseRecord, Resource } from '../store/resource';
import { storeList } from '../store/workingSet';
import { useAppDispatch, useAppSelector } from '../store/workspaceStore';
import { useDebouncedValue } from './useDebouncedValue';
import { useMergedRecords } from './useMergedRecords';
import { type ListOptions, type ListState, usePagedList } from './usePagedList';

/**
 * Lists a resource with local edits applied. Until the server answers, and when offline, the
 * cached records stand in. A `search` parameter filters them at once, and is sent after a pause.
 */
export function useRecordList<Item extends BaseRecord, Params extends object, Body>(
  resource: Resource<Item, Params, Body>,
  params: NoInfer<Params>,
  options?: ListOptions,
): ListState<Item> {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const typedSearch = ('search' in params && params.search) || undefined;
  const search = useDebouncedValue(typedSearch);
  const list = usePagedList<Item>(`/${resource.name}`, { ...params, search }, options);
  const { fetchedRows, storedRows } = list;

  const cacheRows = useEffectEvent(() => {
    // The server can search fields that the phone does not have, so a search removes nothing.
    if (fetchedRows && !search) dispatch(storeList(resource, { ...params, search }, fetchedRows));
  });
  useEffect(() => cacheRows(), [fetchedRows]);

  const isUsable = search === typedSearch && (isOnline || fetchedRows?.isComplete);
  const rows = isUsable ? fetchedRows : undefined;
  const items = useMergedRecords(resource, params, rows?.records, rows?.requestedAt ?? 0);
  const hasResult = items.length > 0 || rows !== undefined || storedRows?.isComplete === true;
  const isOfflineResult = !isOnline && (typedSearch !== undefined || storedRows !== undefined);
  const isResolved = hasResult || isOfflineResult || options?.skip === true;
  return {
    items,
    isLoading: !isResolved && !list.error,
    error: isResolved ? undefined : list.error,
    isLoadingMore: list.isLoadingMore,
    loadMore: list.loadMore,
    refresh: list.refresh,
  };
}
