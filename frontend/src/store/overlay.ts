/** Pure functions that show local edits over the server's data. */
import { mergeValues } from './keyedValues';
import type { QueuedEdit } from './queue';
import type { RecordTable } from './records';
import { type AnyResource, type BaseRecord, createComparator, createMatcher } from './resource';

export type EditsById = ReadonlyMap<string, QueuedEdit[]>;

export function groupEdits(queue: QueuedEdit[]): EditsById {
  const editsById = new Map<string, QueuedEdit[]>();
  for (const edit of queue) {
    const edits = editsById.get(edit.record.id);
    if (edits) edits.push(edit);
    else editsById.set(edit.record.id, [edit]);
  }
  return editsById;
}

/** Each edit's last input and output. Lists apply the whole queue again on every change. */
const appliedEdits = new WeakMap<QueuedEdit, { base: BaseRecord; edited: BaseRecord }>();

function applyEdit(resource: AnyResource, base: BaseRecord, edit: QueuedEdit): BaseRecord {
  const applied = appliedEdits.get(edit);
  if (applied?.base === base) return applied.edited;
  const merged = { ...mergeValues(base, edit.body), ...edit.preview };
  const edited = { ...merged, ...resource.deriveValues?.(merged) };
  appliedEdits.set(edit, { base, edited });
  return edited;
}

/** Returns `record` with `edits` applied, or undefined if it is deleted or unknown. */
export function applyEdits<Item extends BaseRecord>(
  resource: AnyResource,
  record: Item | undefined,
  edits: QueuedEdit[] = [],
): Item | undefined {
  return edits.reduce<Item | undefined>((current, edit) => {
    if (edit.action === 'delete') return undefined;
    return applyEdit(resource, current ?? edit.record, edit) as Item;
  }, record);
}

export interface ServerRows<Item> {
  records: Item[];
  requestedAt: number;
}

interface LocalState<Item> {
  table: RecordTable<Item>;
  editsById: EditsById;
}

/**
 * Lists the records that match `params`: the server's rows, or else every cached record, updated
 * with the queued edits and with the writes that were confirmed after the rows were requested.
 */
export function mergeRecords<Item extends BaseRecord>(
  resource: AnyResource,
  params: object,
  serverRows: ServerRows<Item> | undefined,
  { table, editsById }: LocalState<Item>,
): Item[] {
  const isMatch = createMatcher<Item>(resource, params);
  const compare = createComparator<Item>(resource, params);
  const rows = serverRows?.records ?? Object.values(table.byId).filter(isMatch).sort(compare);
  const writtenIds = new Set(
    Object.keys(table.writtenAt).filter(
      (id) => serverRows && (table.writtenAt[id] ?? 0) > serverRows.requestedAt,
    ),
  );
  const editedIds = [...editsById.keys()].filter(
    (id) => editsById.get(id)?.[0]?.resourceName === resource.name,
  );
  const changedIds = new Set([...writtenIds, ...editedIds]);
  if (changedIds.size === 0) return rows;

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const changedRecords = [...changedIds].flatMap((id) => {
    const base = writtenIds.has(id) ? table.byId[id] : (rowsById.get(id) ?? table.byId[id]);
    const record = applyEdits(resource, base, editsById.get(id));
    return record && isMatch(record) ? [record] : [];
  });
  return [...rows.filter((row) => !changedIds.has(row.id)), ...changedRecords].sort(compare);
}
