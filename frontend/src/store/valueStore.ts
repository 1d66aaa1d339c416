import { legacy_createStore as createStore } from '@reduxjs/toolkit';

export interface ValueStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
  updateState(changes: Partial<State>): void;
}

/** A Redux store whose only action replaces some fields. It fits useSyncExternalStore. */
export function createValueStore<State extends object>(initialState: State): ValueStore<State> {
  const { getState, subscribe, dispatch } = createStore(
    (state: State = initialState, { changes }: { type: string; changes?: Partial<State> }) => ({
      ...state,
      ...changes,
    }),
  );
  return {
    getState,
    subscribe,
    updateState: (changes) => void dispatch({ type: 'changed', changes }),
  };
}
