import { skipToken } from '@reduxjs/toolkit/query';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { type ActionOption, api } from '../../services/generated/api';
import type { RecordKind } from './params';

/** Describes record `id`, from `knownOptions` or else from the server. */
export function useRecordOption(
  kind: RecordKind | undefined,
  id: string,
  knownOptions?: ActionOption[],
) {
  const knownOption = knownOptions?.find((option) => option.id === id);
  const { data, error } = useCachedQuery(
    api.endpoints.actionsOptionsList,
    kind && id && !knownOption ? { kind, id } : skipToken,
  );
  return { option: knownOption ?? data?.results[0], isSettled: Boolean(data || error) };
}
