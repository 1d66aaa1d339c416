/** `customValues` is the one field that an edit changes key by key. Others are replaced whole. */
import isEqual from 'fast-deep-equal';

import type { Values } from './resource';

export const KEYED_FIELD = 'customValues';

export function getKeyedValues(values: object): Values {
  return ((values as Values)[KEYED_FIELD] ?? {}) as Values;
}

function filterEntries(values: object, isKept: (name: string, value: unknown) => boolean): Values {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => isKept(name, value)));
}

/** Returns `values` with `keyedValues` as its keyed field, or without the field if it is empty. */
function replaceKeyedValues(values: Values, keyedValues: Values): Values {
  const others = filterEntries(values, (name) => name !== KEYED_FIELD);
  return Object.keys(keyedValues).length > 0 ? { ...others, [KEYED_FIELD]: keyedValues } : others;
}

export function mergeValues<Base extends object>(base: Base, changes: object): Base {
  if (!(KEYED_FIELD in changes)) return { ...base, ...changes };
  const keyedValues = { ...getKeyedValues(base), ...getKeyedValues(changes) };
  return { ...base, ...changes, [KEYED_FIELD]: keyedValues };
}

/** Returns the fields and keys of `values` that differ from `record`. An absent key equals null. */
export function pickChanges(values: object, record: object): Values {
  const [current, currentKeyed] = [record as Values, getKeyedValues(record)];
  return replaceKeyedValues(
    filterEntries(values, (name, value) => value !== undefined && !isEqual(value, current[name])),
    filterEntries(
      getKeyedValues(values),
      (key, value) => !isEqual(value, currentKeyed[key] ?? null),
    ),
  );
}

/** Returns what `record` holds for the fields and keys of `changes`. */
export function pickBaseValues(record: object, changes: Values): Values {
  const [current, currentKeyed] = [record as Values, getKeyedValues(record)];
  const keys = Object.keys(getKeyedValues(changes));
  return replaceKeyedValues(
    Object.fromEntries(Object.keys(changes).map((name) => [name, current[name]])),
    Object.fromEntries(keys.map((key) => [key, currentKeyed[key] ?? null])),
  );
}

/** Returns `values` without the fields and keys of `omitted`. */
export function omitValues(values: Values, omitted: Values): Values {
  return replaceKeyedValues(
    filterEntries(values, (name) => !(name in omitted)),
    filterEntries(getKeyedValues(values), (key) => !(key in getKeyedValues(omitted))),
  );
}
