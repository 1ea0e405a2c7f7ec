import { DomainError } from '@tallystar/domain';
import { createClientId } from '../../services/common/createClientId';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { getTypeDefinition } from './entryTypes';
import { listDependents } from './listDependents';
import type { OutboxEntry } from './outboxEntry';
import { selectEntry, selectOutboxEntries } from './outboxSelectors';
import { entriesReplaced, entryUpdated } from './outboxSlice';

/** The old `requestId` may have a tombstone, so the server needs a new one. */
function resetEntry(entry: OutboxEntry): OutboxEntry {
  return {
    ...entry,
    queuedAt: Date.now(),
    status: 'waiting',
    requestId: createClientId(),
    firstAttemptAt: null,
    failureCount: 0,
    error: null,
    failedDependencyId: null,
  };
}

function restartFailedEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (!getTypeDefinition(entry.content).optimistic && !selectIsOnline(getState())) {
      throw new DomainError('OFFLINE', `type=${entry.content.type} cannot start offline`);
    }
    const failedEntries = [entry, ...listDependents(selectOutboxEntries(getState()), entry)];
    const resetEntries = failedEntries.map(resetEntry);

    dispatch(entriesReplaced(resetEntries.map(fields => ({ ...fields, status: 'storing' }))));
    try {
      await Promise.all(resetEntries.map(storage.outbox.saveRecord));
    } catch (error) {
      dispatch(entriesReplaced(failedEntries));
      throw error;
    }
    dispatch(entriesReplaced(resetEntries));
  };
}

/** Sends a failed entry again with its dependents, or starts a pending one's next attempt now. */
export function retryEntry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), id);
    if (entry?.status === 'failed') {
      await dispatch(restartFailedEntry(entry));
    }
    if (entry?.status === 'sending' || entry?.status === 'delayed') {
      dispatch(entryUpdated({ id, changes: { status: 'waiting', failureCount: 0, error: null } }));
    }
  };
}
