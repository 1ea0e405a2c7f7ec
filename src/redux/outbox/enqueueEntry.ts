import { createClientId } from '../../services/common/createClientId';
import type { AppThunk } from '../store';
import { deleteEntries } from './discardEntry';
import { isSameField } from './entryTypes';
import type { EntryStatus, OutboxContent, OutboxEntry } from './outboxEntry';
import { selectEntry, selectOutboxEntries } from './outboxSelectors';
import { entriesRemoved, entryAdded, entryUpdated } from './outboxSlice';

const REPLACEABLE_STATUSES: EntryStatus[] = ['waiting', 'delayed', 'failed'];

/** The entry as it is first stored. */
export function buildEntry(id: string, sequence: number, content: OutboxContent): OutboxEntry {
  return {
    id,
    sequence,
    content,
    queuedAt: Date.now(),
    status: 'waiting',
    requestId: id,
    firstAttemptAt: null,
    failureCount: 0,
    error: null,
    failedDependencyId: null,
    isAwaited: false,
  };
}

/** Shows the entry at once, and lets it be sent once it is stored. Rejects if it cannot be stored. */
export function appendEntry(
  content: OutboxContent,
  { id = createClientId(), isAwaited = false } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const lastSequence = selectOutboxEntries(getState()).at(-1)?.sequence ?? 0;
    const entry = buildEntry(id, lastSequence + 1, content);
    dispatch(entryAdded({ ...entry, status: 'storing', isAwaited }));
    try {
      await storage.outbox.saveRecord(entry);
    } catch (error) {
      dispatch(entriesRemoved([id]));
      throw error;
    }
    // A dependency may have failed meanwhile.
    if (selectEntry(getState(), id)?.status === 'storing') {
      dispatch(entryUpdated({ id, changes: { status: 'waiting' } }));
    }
  };
}

/**
 * Queues a document write, which replaces the unsent writes of the same field. Resolves once it is
 * stored on the device. Rejects, and queues nothing, if it cannot be.
 */
export function enqueueEntry(
  content: OutboxContent<'message' | 'tick' | 'proofPhoto' | 'readMark' | 'notificationsRead'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const earlierIds = selectOutboxEntries(getState())
      .filter(entry => isSameField(entry.content, content))
      .map(({ id }) => id);
    if (content.type === 'message' && earlierIds.length > 0) {
      return;
    }

    await dispatch(appendEntry(content));

    const replacedEntries = selectOutboxEntries(getState()).filter(
      ({ id, status }) => earlierIds.includes(id) && REPLACEABLE_STATUSES.includes(status),
    );
    await dispatch(deleteEntries(replacedEntries));
  };
}
