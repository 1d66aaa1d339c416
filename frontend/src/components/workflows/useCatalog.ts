import { type QueryState, useCachedQuery } from '../../hooks/useCachedQuery';
import { type ActionDefinition, api, type WorkflowCatalog } from '../../services/generated/api';
import type { MergeField } from '../mergeFields/template';
import { useMergeFields } from '../mergeFields/useMergeFields';

export interface Catalog extends WorkflowCatalog {
  actions: ActionDefinition[];
  contactMergeFields: MergeField[];
}

/** Everything that a workflow can be built from. */
export function useCatalog(): QueryState<Catalog> {
  const catalog = useCachedQuery(api.endpoints.workflowCatalogRetrieve, undefined);
  const actions = useCachedQuery(api.endpoints.actionsList, undefined);
  const contactMergeFields = useMergeFields();
  return {
    data: catalog.data &&
      actions.data && { ...catalog.data, actions: actions.data.results, contactMergeFields },
    error: catalog.error ?? actions.error,
    refresh: () => Promise.all([catalog.refresh(), actions.refresh()]),
  };
}
