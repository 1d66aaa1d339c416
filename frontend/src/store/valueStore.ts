import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

export interface ValueStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
  /** Keeps each field whose new value is equal, so that nothing that reads it renders again. */
  updateState(values: Partial<State>): void;
}

/** A Redux store whose only action replaces some fields. It fits useSyncExternalStore. */
export function createValueStore<State extends object>(initialState: State): ValueStore<State> {
  const { getState, subscribe, dispatch } = createStore(
    (state: State = initialState, { changes }: { type: string; changes?: object }) => ({
      ...state,
      ...changes,
    }),
  );
  return {
    getState,
    subscribe,
    updateState(values) {
      const entries = Object.entries(values).filter(
        ([name, value]) => !isEqual(value, getState()[name as keyof State]),
      );
      if (entries.length > 0) dispatch({ type: 'changed', changes: Object.fromEntries(entries) });
    },
  };
}
