import { type QueryState, useCachedQuery } from '../../hooks/useCachedQuery';
import { type ActionDefinition, api, type WorkflowCatalog } from '../../services/generated/api';
import type { MergeField } from '../mergeFields/template';
import { useMergeFields } from '../mergeFields/useMergeFields';
import { useDataField } from './useDataField';

export interface Catalog extends WorkflowCatalog {
  actions: ActionDefinition[];
  /** The merge fields that every run has, whatever its records. */
  commonMergeFields: MergeField[];
}

/** Everything that a workflow can be built from. */
export function useCatalog(): QueryState<Catalog> {
  const catalog = useCachedQuery(api.endpoints.workflowCatalogRetrieve, undefined);
  const actions = useCachedQuery(api.endpoints.actionsList, undefined);
  const commonMergeFields = [...useMergeFields(), useDataField()];
  return {
    data: catalog.data &&
      actions.data && { ...catalog.data, actions: actions.data.results, commonMergeFields },
    error: catalog.error ?? actions.error,
    refresh: () => Promise.all([catalog.refresh(), actions.refresh()]),
  };
}
