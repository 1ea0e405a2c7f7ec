import * as z from 'zod/mini';
import type { SessionUser } from '../services/auth/AuthService';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { openRecordStorage, type RecordStorage } from '../services/storage/recordStorage';
import { eraseUserKeys, openUserStorage, type UserStorage } from '../services/storage/userStorage';
import type { OutboxEntry } from './outbox/outboxEntry';
import { outboxAdapter } from './outbox/outboxSlice';
import { storedEntrySchema } from './outbox/storedEntrySchema';
import { queryCacheAdapter, queryCacheSlice, type QueryResult } from './queryCache/queryCacheSlice';
import { sessionSlice } from './session/sessionSlice';
import type { RootState } from './store';

const QUERY_RESULTS_NAME = 'queryResults';

export interface SessionStorage {
  user: UserStorage;
  queryResults: RecordStorage<QueryResult>;
  outbox: RecordStorage<OutboxEntry>;
}

export type StoredState = Pick<RootState, 'session' | 'queryCache' | 'outbox'>;

// This checks the outline of a record, which is enough to detect a corrupt value.
const identifiedSchema = z.object({ id: z.string() });
const queryResultSchema = z.extend(identifiedSchema, {
  query: z.object({ collection: z.string() }),
  documents: z.array(identifiedSchema),
  receivedAt: z.number(),
});

export function openSessionStorage(storage: KeyValueStorage, userId: string): SessionStorage {
  const user = openUserStorage(storage, userId);
  return {
    user,
    queryResults: openRecordStorage(user, QUERY_RESULTS_NAME, queryResultSchema),
    outbox: openRecordStorage(user, 'outbox', storedEntrySchema),
  };
}

/** Keeps the outbox, which exists only on this device. */
export function eraseQueryCache(storage: KeyValueStorage, userId: string): Promise<void> {
  return eraseUserKeys(storage, userId, `${QUERY_RESULTS_NAME}/`);
}

export async function loadStoredState(
  storage: SessionStorage,
  user: SessionUser | null,
): Promise<StoredState> {
  const [queryResults, outbox] = await Promise.all([
    storage.queryResults.loadRecords(),
    storage.outbox.loadRecords(),
  ]);
  return {
    session: {
      ...sessionSlice.getInitialState(),
      user,
      corruptItemCount: outbox.corruptCount,
    },
    queryCache: queryCacheAdapter.setAll(queryCacheSlice.getInitialState(), queryResults.records),
    outbox: outboxAdapter.getInitialState(undefined, outbox.records),
  };
}
