import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { type ApiError, toApiError } from './apiError';

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
  /** In milliseconds, for a request that takes longer than most. */
  timeout?: number;
}

export interface ResponseMeta {
  /** When the request started. A write confirmed after this may be missing from the response. */
  requestedAt: number;
}

export interface ThunkExtra {
  client: AxiosInstance;
}

/** The server waits up to 60 seconds for the AI provider. */
const AI_TIMEOUT_MS = 75_000;
const AI_PATH = /^\/(ai\/|page-drafts)/;

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError, object, ResponseMeta> = async (
  { url, method, body, params, timeout: customTimeout },
  { extra, signal },
) => {
  const isAiCall = method === 'POST' && AI_PATH.test(url);
  const timeout = customTimeout ?? (isAiCall ? AI_TIMEOUT_MS : undefined);
  const meta = { requestedAt: Date.now() };
  try {
    const { client } = extra as ThunkExtra;
    const response = await client.request({ url, method, params, timeout, signal, data: body });
    return { data: response.data, meta };
  } catch (error) {
    return { error: toApiError(error), meta };
  }
};

/** generated/api.ts adds the endpoints. Each one's tag is the first segment of its path. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['timeline'] as string[],
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
