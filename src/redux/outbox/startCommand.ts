import { isAnyOf } from '@reduxjs/toolkit';
import { DomainError } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { createClientId } from '../../services/common/createClientId';
import { REQUEST_TIMEOUT_MS } from '../../services/common/withTimeout';
import { captureError } from '../../services/errorReporter/captureError';
import { addAppListener, waitForState } from '../common/listenerHelpers';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { discardEntry } from './discardEntry';
import { appendEntry } from './enqueueEntry';
import { getOrderingKey } from './entryTypes';
import {
  isEntryPending,
  type EntryOutcome,
  type OutboxContent,
  type OutboxEntry,
} from './outboxEntry';
import { selectEntry, selectOutboxEntries } from './outboxSelectors';
import { backoffsEnded, entriesRemoved, entrySettled, entryUpdated } from './outboxSlice';
import { retryEntry } from './retryEntry';

/** A command without a definite reply. The outbox repeats it, and keeps its outcome for the user. */
export interface UnconfirmedCommand<Result> {
  status: 'unconfirmed';
  entryId: string;
  /** A failure if the user discards the entry. */
  finalOutcome: Promise<EntryOutcome<Result>>;
}

export type CommandOutcome<Result> = EntryOutcome<Result> | UnconfirmedCommand<Result>;

/** Returns the result of a command that succeeded, and throws for any other outcome. */
export function unwrapOutcome<Result>(outcome: CommandOutcome<Result>): Result {
  if (outcome.status === 'unconfirmed') {
    throw new DomainError('OUTCOME_UNKNOWN', `entryId=${outcome.entryId} has no reply yet`);
  }
  if (outcome.status === 'failed') {
    throw outcome.error;
  }
  return outcome.result;
}

/** A failure is final only once its entry is removed, since the user can retry it from the outbox. */
function waitForFinalOutcome(entryId: string): AppThunk<Promise<EntryOutcome>> {
  return dispatch =>
    new Promise(resolve => {
      const error = new DomainError(
        'UNREACHABLE',
        `entryId=${entryId} was discarded without a reply`,
      );
      let outcome: EntryOutcome = { status: 'failed', error };
      dispatch(
        addAppListener({
          matcher: isAnyOf(entrySettled, entriesRemoved),
          effect(action, { unsubscribe }) {
            if (entrySettled.match(action) && action.payload.id === entryId) {
              outcome = action.payload.outcome;
            }
            const isRemoved = entriesRemoved.match(action) && action.payload.includes(entryId);
            if (isRemoved || outcome.status === 'succeeded') {
              unsubscribe();
              resolve(outcome);
            }
          },
        }),
      );
    });
}

function trackCommand<Result>(entryId: string): AppThunk<UnconfirmedCommand<Result>> {
  return dispatch => ({
    status: 'unconfirmed',
    entryId,
    finalOutcome: dispatch(waitForFinalOutcome(entryId)) as Promise<EntryOutcome<Result>>,
  });
}

/** A star command's control stops at the first lost reply, so that its result stays until dismissed. */
function selectShouldControlWait(state: RootState, entryId: string): boolean {
  const entry = selectEntry(state, entryId);
  const isLostStarCommand = entry?.content.type === 'starCommand' && entry.status === 'delayed';
  return !!entry?.isAwaited && !isLostStarCommand && selectIsOnline(state);
}

/** Waits for the outcome of `command` on behalf of a control, at most for the request timeout. */
function awaitOutcome<Result>(
  command: UnconfirmedCommand<Result>,
): AppThunk<Promise<CommandOutcome<Result>>> {
  return async (dispatch, _getState, { startTimer }) => {
    const { entryId: id, finalOutcome } = command;
    const releaseEntry = (): unknown =>
      dispatch(entryUpdated({ id, changes: { isAwaited: false } }));
    const cancelTimer = startTimer(REQUEST_TIMEOUT_MS, releaseEntry);
    await dispatch(waitForState(state => !selectShouldControlWait(state, id)));
    cancelTimer();
    releaseEntry();
    // `finalOutcome` wins if it has already resolved.
    return Promise.race([finalOutcome, command]);
  };
}

/** Repeats `command` now if it is still pending, and hands its outcome to the calling control. */
export function resumeCommand<Result>(
  command: UnconfirmedCommand<Result>,
): AppThunk<Promise<CommandOutcome<Result>>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), command.entryId);
    if (!entry || !isEntryPending(entry)) {
      await dispatch(discardEntry(command.entryId));
      return command.finalOutcome;
    }
    dispatch(entryUpdated({ id: entry.id, changes: { isAwaited: true } }));
    await dispatch(retryEntry(entry.id));
    return dispatch(awaitOutcome(command));
  };
}

/** The pending entry that `content` would repeat: an equal one that no other command follows. */
function selectRepeatedEntry(state: RootState, content: OutboxContent): OutboxEntry | undefined {
  const lastEntry = selectOutboxEntries(state)
    .filter(isEntryPending)
    .filter(entry => getOrderingKey(entry.content) === getOrderingKey(content))
    .at(-1);
  return isDeepEqual(lastEntry?.content, content) ? lastEntry : undefined;
}

/** Stores and sends a command that cannot start offline. Never rejects. */
export function startCommand<Result>(
  content: OutboxContent<'command' | 'starCommand'>,
): AppThunk<Promise<CommandOutcome<Result>>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsOnline(getState())) {
      const error = new DomainError('OFFLINE', `name=${content.request.name} cannot start offline`);
      return { status: 'failed', error };
    }
    const repeatedEntry = selectRepeatedEntry(getState(), content);
    if (repeatedEntry) {
      return dispatch(resumeCommand(dispatch(trackCommand<Result>(repeatedEntry.id))));
    }

    // The control must not wait for the backoff of an earlier entry with the same ordering key.
    dispatch(backoffsEnded());
    const command = dispatch(trackCommand<Result>(createClientId()));
    try {
      await dispatch(appendEntry(content, { id: command.entryId, isAwaited: true }));
    } catch (error) {
      return {
        status: 'failed',
        error: captureError(services.errorReporter, 'storeCommand', error),
      };
    }
    return dispatch(awaitOutcome(command));
  };
}
