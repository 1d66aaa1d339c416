import type { BulkActionInputRequest, ContactFilterValues } from '../../services/generated/api';

export interface Selection {
  /** Whether every matching contact is selected. `ids` then holds the exceptions. */
  isAll: boolean;
  ids: string[];
}

export type SelectionBody = Pick<BulkActionInputRequest, 'ids' | 'filters' | 'excludedIds'>;

export const EMPTY_SELECTION: Selection = { isAll: false, ids: [] };
export const FULL_SELECTION: Selection = { isAll: true, ids: [] };

export function isIdSelected({ isAll, ids }: Selection, id: string): boolean {
  return ids.includes(id) !== isAll;
}

export function toggleId({ isAll, ids }: Selection, id: string): Selection {
  return { isAll, ids: ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id] };
}

export function countSelected({ isAll, ids }: Selection, matchCount: number): number {
  return isAll ? Math.max(0, matchCount - ids.length) : ids.length;
}

export function buildSelectionBody(
  { isAll, ids }: Selection,
  filters: ContactFilterValues,
): SelectionBody {
  return isAll ? { filters, excludedIds: ids } : { ids };
}
