import type { SkipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';

import { type ApiError, isGone, toApiError } from '../services/apiError';
import { getResponseKey } from '../store/responses';
import { useAppSelector } from '../store/workspaceStore';

interface QueryOptions {
  pollingInterval?: number;
}

interface QueryEndpoint {
  name: string;
  Types: { QueryArg: unknown; ResultType: unknown };
  useQuery: unknown;
}

type UseQuery = (
  argument: unknown,
  options?: QueryOptions,
) => { currentData?: unknown; error?: unknown; isUninitialized: boolean; refetch(): unknown };

export interface QueryState<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  refresh(): Promise<unknown>;
}

/** Reads a generated endpoint. The stored response is drawn at once, and stands when offline. */
export function useCachedQuery<Endpoint extends QueryEndpoint>(
  endpoint: Endpoint,
  argument: Endpoint['Types']['QueryArg'] | SkipToken,
  options?: QueryOptions,
): QueryState<Endpoint['Types']['ResultType']> & { requestedAt: number } {
  const useQuery = endpoint.useQuery as UseQuery;
  const { currentData, error: cause, isUninitialized, refetch } = useQuery(argument, options);
  const key = typeof argument === 'symbol' ? '' : getResponseKey(endpoint.name, argument);
  const stored = useAppSelector((state) => state.responses[key]);
  const error = cause ? toApiError(cause) : undefined;
  const refresh = useCallback(async () => isUninitialized || refetch(), [isUninitialized, refetch]);
  const data = isGone(error) ? undefined : (stored?.data ?? currentData);
  return { data, requestedAt: stored?.requestedAt ?? 0, error, refresh };
}
