import type { ListState } from '../../hooks/usePagedList';
import type { ContactImport } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';

export type Mapping = ContactImport['mapping'];
export type ContactFieldName = NonNullable<Mapping[string]>;

export interface ImportStepProps {
  contactImport: ContactImport;
}

/** The options of a plural text that shows `count` with digit grouping. */
export function describeCount(count: number): { count: number; number: string } {
  return { count, number: formatNumber(count) };
}

/** Presents rows that are all in memory to a PagedList. */
export function createCompleteList<Item>(
  items: Item[],
  refresh: () => Promise<unknown>,
): ListState<Item> {
  const state = { isLoading: false, isLoadingMore: false, error: undefined };
  return { ...state, items, refresh, loadMore: () => undefined };
}
