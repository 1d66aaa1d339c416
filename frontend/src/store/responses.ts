/** The last response to each read, which screens draw while they refresh and when offline. */
import { createSlice, isFulfilled, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { ResponseMeta } from '../services/baseApi';

const MAX_RESPONSE_COUNT = 200;
/** The generic endpoints store their own results. Those of the others are of no use offline. */
const UNSTORED_ENDPOINTS = ['listPages', 'getRecord', 'searchRetrieve', 'bulkActionsList'];

export interface StoredResponse {
  data: unknown;
  requestedAt: number;
}

export type ResponsesState = Record<string, StoredResponse>;

interface QueryMeta {
  arg?: { type?: string; endpointName: string; originalArgs: unknown };
  baseQueryMeta?: ResponseMeta;
}

export function getResponseKey(endpointName: string, argument: unknown): string {
  return `${endpointName}(${JSON.stringify(argument) ?? ''})`;
}

function storeResponse(state: ResponsesState, key: string, response: StoredResponse): void {
  const stored = state[key];
  if (stored && isEqual(original(stored)?.data, response.data)) {
    stored.requestedAt = response.requestedAt;
  } else {
    state[key] = response;
  }
  const entries = Object.entries(original(state) ?? {});
  if (!stored && entries.length >= MAX_RESPONSE_COUNT) {
    const [oldestKey] = entries.reduce((a, b) => (a[1].requestedAt <= b[1].requestedAt ? a : b));
    delete state[oldestKey];
  }
}

export const responsesSlice = createSlice({
  name: 'responses',
  initialState: {} as ResponsesState,
  reducers: {
    responseReceived(state, { payload }: PayloadAction<StoredResponse & { key: string }>) {
      storeResponse(state, payload.key, { data: payload.data, requestedAt: payload.requestedAt });
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isFulfilled, (state, action) => {
      const { arg, baseQueryMeta } = action.meta as QueryMeta;
      if (arg?.type !== 'query' || !baseQueryMeta) return;
      if (UNSTORED_ENDPOINTS.includes(arg.endpointName)) return;
      const key = getResponseKey(arg.endpointName, arg.originalArgs);
      storeResponse(state, key, { data: action.payload, requestedAt: baseQueryMeta.requestedAt });
    });
  },
});

export const { responseReceived } = responsesSlice.actions;
