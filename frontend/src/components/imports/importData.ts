import type { ListState } from '../../hooks/usePagedList';
import type {
  ContactImport,
  DealImport,
  DealImportOptionsRequest,
  ImportOptionsRequest,
} from '../../services/generated/api';

export type Mapping = ContactImport['mapping'];
export type ImportJob = ContactImport | DealImport;
export type ImportOptions = ImportOptionsRequest & DealImportOptionsRequest;

export interface ImportStepProps {
  job: ImportJob;
}

export function isDealImport(job: ImportJob): job is DealImport {
  return job.recordType === 'deal';
}

export function getImportRoute({ recordType }: Pick<ImportJob, 'recordType'>) {
  return recordType === 'deal' ? 'DealImport' : 'ContactImport';
}

/** Presents rows that are all in memory to a PagedList. */
export function createCompleteList<Item>(
  items: Item[],
  refresh: () => Promise<unknown>,
): ListState<Item> {
  const state = { isLoading: false, isLoadingMore: false, error: undefined };
  return { ...state, items, refresh, loadMore: () => undefined };
}
