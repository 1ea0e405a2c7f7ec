import {
  COMMAND_LIFETIME_MS,
  isTransientError,
  MINUTE_MS,
  type DomainError,
} from '@tallystar/domain';
import { convertToDomainError } from '../../errors/convertToDomainError';
import { REQUEST_TIMEOUT_MS } from '../../services/common/withTimeout';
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

function isRetryable({ content }: OutboxEntry, error: DomainError): boolean {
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

function attemptEntry(entry: OutboxEntry, signal: AbortSignal): AppThunk<Promise<EntryOutcome>> {
  return async (dispatch, _getState, { services, storage }) => {
    try {
      if (isCommandEntry(entry) && entry.firstAttemptAt === null) {
        // After a restart, this tells a command with an unknown outcome from one that was never sent.
        const changes = { firstAttemptAt: Date.now() };
        dispatch(entryUpdated({ id: entry.id, changes }));
        await storage.outbox.saveRecord({ ...entry, ...changes, isAwaited: false });
      }
      const result = await getTypeDefinition(entry.content).send(services, entry, signal);
      return { status: 'succeeded', result };
    } catch (error) {
      return { status: 'failed', error: convertToDomainError(error) };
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
