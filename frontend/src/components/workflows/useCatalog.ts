import { type QueryState, useCachedQuery } from '../../hooks/useCachedQuery';
import { type ActionDefinition, api, type WorkflowCatalog } from '../../services/generated/api';

export interface Catalog extends WorkflowCatalog {
  actions: ActionDefinition[];
}

/** Everything that a workflow can be built from. */
export function useCatalog(): QueryState<Catalog> {
  const catalog = useCachedQuery(api.endpoints.workflowCatalogRetrieve, undefined);
  const actions = useCachedQuery(api.endpoints.actionsList, undefined);
  return {
    data: catalog.data && actions.data && { ...catalog.data, actions: actions.data.results },
    error: catalog.error ?? actions.error,
    refresh: () => Promise.all([catalog.refresh(), actions.refresh()]),
  };
}
