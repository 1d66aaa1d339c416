import type { RouteName } from '../navigation/routes';
import type { Role } from '../utils/roles';

export interface BaseRecord {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
}

export type Values = Record<string, unknown>;
type SortKey = string | number;

/**
 * Describes a REST resource that the app reads and edits offline. The filters and orderings
 * mirror the server's, so that lists can include local edits and work without a connection.
 */
export interface Resource<Item extends BaseRecord = BaseRecord, Params = Values, Body = Values> {
  /** The first segment of its path. */
  name: string;
  /** The values that a new record shows until the server has answered. */
  defaults: Omit<Item, keyof BaseRecord>;
  getLabel(record: Item): string;
  /** Recomputes display fields after a local edit. */
  deriveValues?(record: Item): Partial<Item>;
  /** List parameters other than equality with the field of the same name. */
  filters?: {
    [Name in keyof Params]?: (record: Item, value: NonNullable<Params[Name]>) => boolean;
  };
  orderings: Record<string, (record: Item) => SortKey>;
  defaultOrdering: string;
  /** Whether the server has POST /{name}/{id}/restore, so that a deletion can offer Undo. */
  isRestorable?: boolean;
  /** The screen that edits a record. It takes `{ id }`. */
  formRoute?: RouteName;
  /** The translation key under which each field's label is, such as `contacts.fields`. */
  fieldLabelsKey: string;
  /** The records to keep on the phone without the user opening them. */
  workingSet?: { roles: readonly Role[]; maxCount: number; getParams(userId: string): Params };
  /** Never set. It carries the request body's type. */
  readonly bodyType?: Body;
}

/** A resource with its record types erased, as the registry and the store hold it. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type AnyResource = Resource<any, any, any>;

const PAGING_PARAMS = ['ordering', 'limit', 'cursor'];

export function createMatcher<Item extends BaseRecord>(
  resource: AnyResource,
  params: object,
): (record: Item) => boolean {
  const conditions = Object.entries(params).filter(
    ([name, value]) => value !== undefined && value !== '' && !PAGING_PARAMS.includes(name),
  );
  return (record) =>
    conditions.every(
      ([name, value]) =>
        resource.filters?.[name]?.(record, value) ?? record[name as keyof Item] === value,
    );
}

/** Orders as the server does: by the sort key, then by id, in one direction. */
export function createComparator<Item extends BaseRecord>(
  resource: AnyResource,
  params: { ordering?: string },
): (first: Item, second: Item) => number {
  const ordering = params.ordering ?? resource.defaultOrdering;
  const direction = ordering.startsWith('-') ? -1 : 1;
  const getKey = resource.orderings[ordering.replace(/^-/, '')] ?? (() => 0);
  const compareKeys = (first: SortKey, second: SortKey) =>
    first > second ? 1 : first < second ? -1 : 0;
  return (first, second) =>
    direction * (compareKeys(getKey(first), getKey(second)) || compareKeys(first.id, second.id));
}

export const TIMESTAMP_ORDERINGS = {
  createdAt: (record: BaseRecord) => record.createdAt,
  updatedAt: (record: BaseRecord) => record.updatedAt,
};
