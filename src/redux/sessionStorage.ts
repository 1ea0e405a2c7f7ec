import * as z from 'zod/mini';
import type { SessionUser } from '../services/auth/AuthService';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { openRecordStorage, type RecordStorage } from '../services/storage/recordStorage';
import { eraseRecords, openUserStorage, type UserStorage } from '../services/storage/userStorage';
import { queryCacheAdapter, queryCacheSlice, type QueryResult } from './queryCache/queryCacheSlice';
import { sessionSlice } from './session/sessionSlice';
import { starTransfersAdapter, type StarTransfer } from './starTransfers/starTransfersSlice';
import type { RootState } from './store';
import type { QueuedWrite } from './writeQueue/queuedWrite';
import { writeQueueAdapter } from './writeQueue/writeQueueSlice';

const QUERY_RESULTS_NAME = 'queryResults';

export interface SessionStorage {
  user: UserStorage;
  queryResults: RecordStorage<QueryResult>;
  queuedWrites: RecordStorage<QueuedWrite>;
  starTransfers: RecordStorage<StarTransfer>;
}

export type StoredState = Pick<
  RootState,
  'session' | 'queryCache' | 'writeQueue' | 'starTransfers'
>;

// These schemas check the outline of a record, which is enough to detect a corrupt value.
const identifiedSchema = z.object({ id: z.string() });
const groupScopedSchema = z.object({ groupId: z.string() });
const queryResultSchema = z.extend(identifiedSchema, {
  query: z.object({ collection: z.string() }),
  documents: z.array(identifiedSchema),
  receivedAt: z.number(),
});
const queuedWriteSchema = z.extend(identifiedSchema, {
  sequence: z.number(),
  status: z.enum(['waiting', 'failed']),
  content: z.union([
    z.object({ type: z.literal('message'), message: groupScopedSchema }),
    z.object({ type: z.enum(['tick', 'proofPhoto']), target: groupScopedSchema }),
  ]),
});
const starTransferSchema = z.extend(identifiedSchema, {
  name: z.string(),
  input: groupScopedSchema,
  status: z.enum(['unconfirmed', 'resolved']),
});

export function openSessionStorage(storage: KeyValueStorage, userId: string): SessionStorage {
  const user = openUserStorage(storage, userId);
  return {
    user,
    queryResults: openRecordStorage(user, QUERY_RESULTS_NAME, queryResultSchema),
    queuedWrites: openRecordStorage(user, 'queuedWrites', queuedWriteSchema),
    starTransfers: openRecordStorage(user, 'starTransfers', starTransferSchema),
  };
}

/** Keeps the queued writes and the star transfers, which exist only on this device. */
export function eraseQueryCache(storage: KeyValueStorage): Promise<void> {
  return eraseRecords(storage, QUERY_RESULTS_NAME);
}

export async function loadStoredState(
  storage: SessionStorage,
  user: SessionUser | null,
): Promise<StoredState> {
  const [queryResults, queuedWrites, starTransfers] = await Promise.all([
    storage.queryResults.loadRecords(),
    storage.queuedWrites.loadRecords(),
    storage.starTransfers.loadRecords(),
  ]);
  return {
    session: {
      ...sessionSlice.getInitialState(),
      user,
      corruptItemCount: queuedWrites.corruptCount + starTransfers.corruptCount,
    },
    queryCache: queryCacheAdapter.setAll(queryCacheSlice.getInitialState(), queryResults.records),
    writeQueue: writeQueueAdapter.getInitialState(undefined, queuedWrites.records),
    starTransfers: starTransfersAdapter.getInitialState(undefined, starTransfers.records),
  };
}
