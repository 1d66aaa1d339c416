import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { type ApiError, isGone, toApiError } from '../services/apiError';
import { listApi, type Page } from '../services/listApi';
import { getResponseKey } from '../store/responses';
import { useAppSelector } from '../store/workspaceStore';

export interface ListState<Item> {
  items: Item[];
  /** True only while there is nothing to show yet. */
  isLoading: boolean;
  /** Set only while there is nothing to show. */
  error: ApiError | undefined;
  isLoadingMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

/** Whether a list keeps its controls. Only the empty state has a create button of its own. */
export function hasRowsOrError({ items, error }: ListState<unknown>): boolean {
  return items.length > 0 || error !== undefined;
}

export interface ListOptions {
  skip?: boolean;
  tag?: string;
}

interface FetchedRows<Item> {
  records: Item[];
  requestedAt: number;
  isComplete: boolean;
}

interface PagedList<Item> extends ListState<Item> {
  /** The rows that the server has sent since the list mounted. */
  fetchedRows: FetchedRows<Item> | undefined;
  /** The first page as it was last stored. */
  storedRows: FetchedRows<Item> | undefined;
}

/** Reads a list endpoint page by page. Its first page is stored, and stands when offline. */
export function usePagedList<Item extends { id: string }, Params extends object = object>(
  url: string,
  params: Params,
  { skip, tag }: ListOptions = {},
): PagedList<Item> {
  const request = { url, params, tag };
  const query = listApi.useListPagesInfiniteQuery(skip ? skipToken : request);
  const stored = useAppSelector((state) => state.responses[getResponseKey('listPages', request)]);
  const pages = query.currentData?.pages;

  const fetchedRows = useMemo(() => {
    if (!pages) return undefined;
    // A row that moves between two requests arrives in both pages.
    const rows = pages.flatMap((page) => page.results as Item[]);
    const records = [...new Map(rows.map((row) => [row.id, row])).values()];
    const requestedAt = Math.min(...pages.map((page) => page.requestedAt));
    return { records, requestedAt, isComplete: !pages.at(-1)?.nextCursor };
  }, [pages]);
  const storedRows = useMemo(() => {
    if (!stored) return undefined;
    const { results, nextCursor } = stored.data as Page<Item>;
    return { records: results, requestedAt: stored.requestedAt, isComplete: !nextCursor };
  }, [stored]);

  const error = query.error ? toApiError(query.error) : undefined;
  const rows = isGone(error) ? undefined : (fetchedRows ?? storedRows);
  return {
    items: useMemo(() => rows?.records ?? [], [rows]),
    fetchedRows,
    storedRows,
    isLoading: !skip && !rows && !error,
    error: rows ? undefined : error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refresh: async () => skip || query.refetch(),
  };
}
