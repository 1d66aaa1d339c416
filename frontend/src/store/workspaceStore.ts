/** The Redux store of one server, user and organization. Switching any of them replaces it. */
import { configureStore, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { baseApi, type ThunkExtra } from '../services/baseApi';
import type { SubscriptionStatus } from '../services/subscription';
import type { CacheState } from './cacheStorage';
import { groupEdits } from './overlay';
import { type QueuedEdit, queueSlice } from './queue';
import { EMPTY_TABLE, recordsSlice, type RecordTable } from './records';
import { responsesSlice } from './responses';

interface ConnectionState {
  /** False from a lost connection or an unanswered request until the next response. */
  isOnline: boolean;
  subscriptionStatus: SubscriptionStatus;
}

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, subscriptionStatus: 'active' } as ConnectionState,
  reducers: {
    connectionChanged(state, action: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

export function createWorkspaceStore(
  extraArgument: ThunkExtra,
  preloadedState: CacheState & { queue: QueuedEdit[]; connection: ConnectionState },
) {
  return configureStore({
    reducer: {
      api: baseApi.reducer,
      connection: connectionSlice.reducer,
      queue: queueSlice.reducer,
      records: recordsSlice.reducer,
      responses: responsesSlice.reducer,
    },
    preloadedState,
    // The development checks walk the whole cache on every action.
    middleware: (getDefaults) =>
      getDefaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type WorkspaceStore = ReturnType<typeof createWorkspaceStore>;
export type WorkspaceState = ReturnType<WorkspaceStore['getState']>;

export const useAppSelector = useSelector.withTypes<WorkspaceState>();
export const useAppDispatch = useDispatch.withTypes<WorkspaceStore['dispatch']>();

export const selectEditsById = createSelector((state: WorkspaceState) => state.queue, groupEdits);

export function selectTable<Item>(state: WorkspaceState, name: string): RecordTable<Item> {
  return (state.records[name] ?? EMPTY_TABLE) as RecordTable<Item>;
}
