import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { groupEdits, mergeRecords } from '../store/overlay';
import { recordsReceived } from '../store/records';
import type { BaseRecord, Resource } from '../store/resource';
import { selectTable, useAppDispatch, useAppSelector } from '../store/workspaceStore';

/**
 * Shows local edits over `records`, which a response requested at `requestedAt` held. Without
 * `records`, it lists the cached records that match `params`.
 */
export function useMergedRecords<Item extends BaseRecord, Params extends object, Body>(
  resource: Resource<Item, Params, Body>,
  params: NoInfer<Params>,
  records: Item[] | undefined,
  requestedAt: number,
): Item[] {
  const dispatch = useAppDispatch();
  const table = useAppSelector((state) => selectTable<Item>(state, resource.name));
  const edits = useAppSelector(
    (state) => state.queue.filter((edit) => edit.resourceName === resource.name),
    shallowEqual,
  );
  const paramsText = JSON.stringify(params);

  useEffect(() => {
    if (records) dispatch(recordsReceived({ name: resource.name, records, requestedAt }));
  }, [dispatch, resource.name, records, requestedAt]);

  return useMemo(() => {
    const serverRows = records && { records, requestedAt };
    const local = { table, editsById: groupEdits(edits) };
    return mergeRecords(resource, JSON.parse(paramsText), serverRows, local);
  }, [resource, paramsText, records, requestedAt, table, edits]);
}
