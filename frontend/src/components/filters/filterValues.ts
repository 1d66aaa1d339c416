import isEqual from 'fast-deep-equal';

import type { ContactFilterValues } from '../../services/generated/api';

export type { ContactFilterValues };

export function hasFilterValues(values: ContactFilterValues): boolean {
  return Object.keys(values).length > 0;
}

/** Applies `changes` and drops the empty values, so that equal filters are equal objects. */
export function mergeFilterValues(
  values: ContactFilterValues,
  changes: ContactFilterValues,
): ContactFilterValues {
  return Object.fromEntries(
    Object.entries({ ...values, ...changes }).filter(
      ([, value]) => value !== undefined && value !== '' && !isEqual(value, []),
    ),
  );
}

/** Returns the values that one group of mutually exclusive choices controls. */
export function pickFilterValues(
  values: ContactFilterValues,
  names: (keyof ContactFilterValues)[],
): ContactFilterValues {
  return mergeFilterValues({}, Object.fromEntries(names.map((name) => [name, values[name]])));
}
