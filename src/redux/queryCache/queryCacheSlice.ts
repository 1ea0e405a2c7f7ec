import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueryDefinition } from '../../services/database/DocumentQuery';

/** The server's latest answer to a query. */
export interface QueryResult {
  /** The query's key. */
  id: string;
  query: QueryDefinition;
  documents: { id: string }[];
  receivedAt: number;
  /** Set on a stored copy that lacks some of the documents. */
  isPartial?: boolean;
  /** For an `isTaskDependent` query: the result includes the task changes up to this `updatedAt`. */
  tasksUpdatedAt?: number;
}

export function getQueryKey(query: QueryDefinition): string {
  return JSON.stringify(query);
}

export const queryCacheAdapter = createEntityAdapter<QueryResult>();

type ListenerFailure = 'denied' | 'unreachable';

/** By query key. A listener without an entry is connecting or closed. It is not persisted. */
const listenerStates: Record<string, 'live' | ListenerFailure | undefined> = {};

export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState: queryCacheAdapter.getInitialState({ listenerStates }),
  reducers: {
    queryResultReceived(state, { payload: result }: PayloadAction<QueryResult>) {
      queryCacheAdapter.setOne(state, result);
      state.listenerStates[result.id] = 'live';
    },
    queryResultConfirmed(
      state,
      { payload: { id, ...changes } }: PayloadAction<Pick<QueryResult, 'id' | 'tasksUpdatedAt'>>,
    ) {
      queryCacheAdapter.updateOne(state, { id, changes });
    },
    listenerFailed(
      state,
      { payload }: PayloadAction<{ queryKey: string; failure: ListenerFailure }>,
    ) {
      state.listenerStates[payload.queryKey] = payload.failure;
    },
    listenerReset(state, { payload: queryKey }: PayloadAction<string>) {
      state.listenerStates[queryKey] = undefined;
    },
    queryResultsRemoved: queryCacheAdapter.removeMany,
  },
});

export const {
  queryResultReceived,
  queryResultConfirmed,
  listenerFailed,
  listenerReset,
  queryResultsRemoved,
} = queryCacheSlice.actions;
