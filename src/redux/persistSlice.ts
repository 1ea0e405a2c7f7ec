import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState, type Storage } from 'redux-persist';
import type * as z from 'zod/mini';

/** Persists a small slice under one key. A stored value that fails `schema` is ignored. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodMiniType<State>,
  storage: Storage,
  keyPrefix = '',
): Reducer<State & { _persist: PersistState }> {
  return persistReducer<State>(
    {
      key: slice.name,
      keyPrefix,
      storage,
      // The default timeout rehydrates an empty state after a slow start.
      timeout: 0,
      stateReconciler: (storedState, _originalState, currentState) =>
        schema.safeParse(storedState).data ?? currentState,
    },
    slice.reducer,
  );
}
