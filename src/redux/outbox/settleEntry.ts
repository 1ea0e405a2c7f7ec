import type { DomainError } from '@tallystar/domain';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectIsServerUnreachable } from '../queryCache/queryCacheSelectors';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { deleteEntries, deleteStoredEntry } from './discardEntry';
import { getTypeDefinition, isSameField } from './entryTypes';
import { listDependents } from './listDependents';
import { isCommandEntry, type EntryOutcome, type OutboxEntry } from './outboxEntry';
import { selectEntry, selectOutboxEntries } from './outboxSelectors';
import { entriesRemoved, entriesReplaced, entrySettled, entryUpdated } from './outboxSlice';

/** How long a sent entry waits for its document. A disconnected listener times out sooner. */
const SENT_ENTRY_TIMEOUT_MS = 15_000;

/** The earlier entries that set the same field as `entry`. */
function selectSupersededEntries(state: RootState, entry: OutboxEntry): OutboxEntry[] {
  return selectOutboxEntries(state).filter(
    ({ sequence, content }) => sequence < entry.sequence && isSameField(content, entry.content),
  );
}

export function removeCachedEntries(): AppThunk {
  return (dispatch, getState) => {
    for (const entry of selectOutboxEntries(getState())) {
      const { optimistic } = getTypeDefinition(entry.content);
      if (entry.status === 'sent' && optimistic?.selectIsCached(getState(), entry.content)) {
        const endedEntries = [...selectSupersededEntries(getState(), entry), entry];
        dispatch(entriesRemoved(endedEntries.map(({ id }) => id)));
      }
    }
  };
}

/** Retains a sent entry while listeners are disconnected. */
function expireSentEntry(id: string): AppThunk {
  return (dispatch, getState, { startTimer }) => {
    startTimer(SENT_ENTRY_TIMEOUT_MS, () => {
      const canListen = selectIsOnline(getState()) && !selectIsServerUnreachable(getState());
      if (canListen) {
        dispatch(entriesRemoved([id]));
      } else {
        dispatch(expireSentEntry(id));
      }
    });
  };
}

function saveEntries(entries: OutboxEntry[]): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(entriesReplaced(entries));
    return Promise.all(entries.map(storage.outbox.saveRecord));
  };
}

function markEntrySent(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const failedEntries = selectSupersededEntries(getState(), entry).filter(
      ({ status }) => status === 'failed',
    );
    try {
      // The record goes before the next entry starts, so a restart cannot replay them out of order.
      await Promise.all([
        dispatch(deleteEntries(failedEntries)),
        dispatch(deleteStoredEntry(entry)),
      ]);
    } finally {
      dispatch(entryUpdated({ id: entry.id, changes: { status: 'sent', error: null } }));
      dispatch(removeCachedEntries());
      dispatch(expireSentEntry(entry.id));
    }
  };
}

function failEntry(entry: OutboxEntry, error: DomainError): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { services }) => {
    if (getTypeDefinition(entry.content).isImplicit) {
      services.errorReporter.reportError('sendImplicitEntry', error);
      return dispatch(deleteEntries([entry]));
    }
    const entries = selectOutboxEntries(getState());
    const hasNewerValue = entries.some(
      ({ sequence, content }) => sequence > entry.sequence && isSameField(content, entry.content),
    );
    if (hasNewerValue && !isCommandEntry(entry)) {
      // A retry would undo the user's newer choice.
      return dispatch(deleteEntries([entry]));
    }

    const failure = {
      status: 'failed',
      error: { code: error.code, details: error.details },
    } as const;
    const dependents = listDependents(entries, entry).map(dependent => ({
      ...dependent,
      ...failure,
      failedDependencyId: entry.id,
    }));
    return dispatch(saveEntries([{ ...entry, ...failure }, ...dependents]));
  };
}

function applyOutcome(entry: OutboxEntry, outcome: EntryOutcome): AppThunk<Promise<unknown>> {
  if (entry.isAwaited) {
    return deleteEntries([entry]);
  }
  if (outcome.status === 'failed') {
    return failEntry(entry, outcome.error);
  }
  return getTypeDefinition(entry.content).optimistic
    ? markEntrySent(entry)
    : saveEntries([{ ...entry, status: 'succeeded', result: outcome.result, error: null }]);
}

/** Records the server's definite answer. Never rejects. */
export function settleEntry(id: string, outcome: EntryOutcome): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const entry = selectEntry(getState(), id);
    if (entry) {
      dispatch(entrySettled({ id, outcome }));
      // A record that stays `waiting` gets the same answer after a restart.
      await reportFailures(services.errorReporter, 'saveEntryOutcome', [
        dispatch(applyOutcome(entry, outcome)),
      ]);
    }
  };
}
