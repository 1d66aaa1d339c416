import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { i18n } from '../i18n';
import { createApiError, isGone, toApiError } from '../services/apiError';
import { listApi } from '../services/listApi';
import { applyEdits } from '../store/overlay';
import { recordsReceived } from '../store/records';
import type { BaseRecord, Resource } from '../store/resource';
import {
  selectEditsById,
  selectTable,
  useAppDispatch,
  useAppSelector,
} from '../store/workspaceStore';
import type { QueryState } from './useCachedQuery';

/** Reads one record with local edits applied: from the cache at once, then from the server. */
export function useRecord<Item extends BaseRecord, Params, Body>(
  resource: Resource<Item, Params, Body>,
  id: string | null | undefined,
): QueryState<Item> {
  const { name } = resource;
  const dispatch = useAppDispatch();
  const cached = useAppSelector((state) => selectTable<Item>(state, name).byId[id ?? '']);
  const writtenAt = useAppSelector((state) => selectTable(state, name).writtenAt[id ?? ''] ?? 0);
  const edits = useAppSelector((state) => selectEditsById(state).get(id ?? ''));
  const isSkipped = !id || edits?.[0]?.action === 'create';
  const query = listApi.useGetRecordQuery(isSkipped ? skipToken : { name, id });
  const requestedAt = query.currentData?.requestedAt ?? 0;
  const fetched = query.currentData?.record as Item | undefined;
  const error = query.error ? toApiError(query.error) : undefined;
  const startedAt = query.startedTimeStamp ?? 0;
  const isRefused = isGone(error);
  const isRemoved = isRefused && !query.isFetching && startedAt >= writtenAt;

  useEffect(() => {
    if (id && isRemoved) {
      dispatch(recordsReceived({ name, records: [], removedIds: [id], requestedAt: startedAt }));
    } else if (fetched && !isRefused) {
      // The id of a merged record reads the survivor.
      const removedIds = id && id !== fetched.id ? [id] : [];
      dispatch(recordsReceived({ name, records: [fetched], removedIds, requestedAt }));
    }
  }, [dispatch, name, id, isRefused, isRemoved, startedAt, fetched, requestedAt]);

  const isFetchedCurrent = !isRefused && requestedAt >= writtenAt;
  const base = isRemoved ? undefined : (cached ?? (isFetchedCurrent ? fetched : undefined));
  const data = useMemo(() => applyEdits(resource, base, edits), [resource, base, edits]);
  const isDeleted = edits?.at(-1)?.action === 'delete';
  return {
    data,
    error: isDeleted ? createApiError('not_found', i18n.t('common.goneTitle'), 404) : error,
    refresh: async () => isSkipped || query.refetch(),
  };
}
