import {
  COMMAND_LIFETIME_MS,
  isTransientError,
  MINUTE_MS,
  type DomainError,
} from '@tallystar/domain';
import { REQUEST_TIMEOUT_MS } from '../../services/common/withTimeout';
import { captureError } from '../../services/errorReporter/captureError';
import { waitForState } from '../common/listenerHelpers';
import { getRetryDelayMs } from '../common/timers';
import type { AppThunk } from '../store';
import { getTypeDefinition } from './entryTypes';
import {
  isCommandEntry,
  type EntryError,
  type EntryOutcome,
  type OutboxEntry,
} from './outboxEntry';
import { selectEntry } from './outboxSelectors';
import { entryUpdated } from './outboxSlice';
import { settleEntry } from './settleEntry';

/** Explains an attempt that is still running after the request timeout, as an upload may be. */
const SLOW_ATTEMPT_ERROR: EntryError = { code: 'TIMEOUT', details: {} };

function waitForStatusChange(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const status = selectEntry(getState(), id)?.status;
    return dispatch(waitForState(state => selectEntry(state, id)?.status !== status));
  };
}

function isRetryable({ content, firstAttemptAt }: OutboxEntry, error: DomainError): boolean {
  // Only the server can fail a command that it may have executed.
  if (error.code === 'DEVICE_FAILURE') {
    return firstAttemptAt !== null;
  }
  if (error.code !== 'RATE_LIMITED') {
    return isTransientError(error);
  }
  // A limit that outlasts the deadline, such as the one on wrong invite codes, is the answer.
  const hasDeadline = !getTypeDefinition(content).optimistic;
  const retryAfterMs = Number(error.details.retryAfterMinutes ?? 0) * MINUTE_MS;
  return !hasDeadline || retryAfterMs < COMMAND_LIFETIME_MS;
}

function delayEntry(entry: OutboxEntry, { code, details }: DomainError): AppThunk {
  return (dispatch, _getState, { startTimer }) => {
    const { id } = entry;
    const failureCount = entry.failureCount + 1;
    dispatch(
      entryUpdated({ id, changes: { status: 'delayed', failureCount, error: { code, details } } }),
    );
    const cancelTimer = startTimer(getRetryDelayMs(failureCount), () =>
      dispatch(entryUpdated({ id, changes: { status: 'waiting' } })),
    );
    void dispatch(waitForStatusChange(id)).then(cancelTimer);
  };
}

function saveChanges(entry: OutboxEntry, changes: Partial<OutboxEntry>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(entryUpdated({ id: entry.id, changes }));
    return storage.outbox.saveRecord({ ...entry, ...changes, isAwaited: false });
  };
}

/** Stores what a restart must know about an attempt, and resolves to the entry to send. */
function recordAttempt(entry: OutboxEntry): AppThunk<Promise<OutboxEntry>> {
  return async dispatch => {
    if (entry.isDeadlineDeferred) {
      const changes = { queuedAt: Date.now(), isDeadlineDeferred: false };
      await dispatch(saveChanges(entry, changes));
      return { ...entry, ...changes };
    }
    if (isCommandEntry(entry) && entry.firstAttemptAt === null) {
      // This tells a command with an unknown outcome from one that was never sent.
      await dispatch(saveChanges(entry, { firstAttemptAt: Date.now() }));
    }
    return entry;
  };
}

function attemptEntry(entry: OutboxEntry, signal: AbortSignal): AppThunk<Promise<EntryOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const entryToSend = await dispatch(recordAttempt(entry));
      const result = await getTypeDefinition(entry.content).send(services, entryToSend, signal);
      return { status: 'succeeded', result };
    } catch (error) {
      return { status: 'failed', error: captureError(services.errorReporter, 'sendEntry', error) };
    }
  };
}

/** Makes one attempt to send a waiting entry. Never rejects. */
export function sendEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { signal: sessionSignal, startTimer }) => {
    const { id } = entry;
    const attempt = new AbortController();
    const abortAttempt = (): void => attempt.abort();
    dispatch(entryUpdated({ id, changes: { status: 'sending' } }));
    // During the attempt, only the user's retry or discard changes the status.
    void dispatch(waitForStatusChange(id)).then(abortAttempt);
    sessionSignal.addEventListener('abort', abortAttempt);
    const cancelSlowTimer = startTimer(REQUEST_TIMEOUT_MS, () =>
      dispatch(entryUpdated({ id, changes: { error: SLOW_ATTEMPT_ERROR } })),
    );
    attempt.signal.addEventListener('abort', cancelSlowTimer);

    const outcome = await dispatch(attemptEntry(entry, attempt.signal));
    sessionSignal.removeEventListener('abort', abortAttempt);
    if (attempt.signal.aborted) {
      return;
    }
    if (outcome.status === 'failed' && isRetryable(entry, outcome.error)) {
      dispatch(delayEntry(entry, outcome.error));
    } else {
      await dispatch(settleEntry(id, outcome));
    }
  };
}
