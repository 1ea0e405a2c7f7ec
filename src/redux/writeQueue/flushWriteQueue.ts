import { hasErrorCode, isTransientError } from '@tallystar/domain';
import { convertToDomainError } from '../../errors/convertToDomainError';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { getRetryDelayMs } from '../common/timers';
import { selectIsServerUnreachable } from '../queryCache/queryCacheSelectors';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { deleteStoredWrite, discardWrite } from './discardWrite';
import { executeWrite } from './executeWrite';
import { isSameField, type QueuedWrite } from './queuedWrite';
import {
  selectIsWriteCached,
  selectQueuedWrites,
  selectSendableWrites,
} from './writeQueueSelectors';
import { writeRemoved, writeUpdated } from './writeQueueSlice';

/** How long a sent write waits for its document. A disconnected listener times out sooner. */
const SENT_WRITE_TIMEOUT_MS = 15_000;

export function removeCachedWrites(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, status, content } of selectQueuedWrites(getState())) {
      if (status === 'sent' && selectIsWriteCached(getState(), content)) {
        dispatch(writeRemoved(id));
      }
    }
  };
}

/** Retains a sent write while listeners are disconnected. */
function expireSentWrite(id: string): AppThunk {
  return (dispatch, getState, { startTimer }) => {
    startTimer(SENT_WRITE_TIMEOUT_MS, () => {
      const canListen = selectIsOnline(getState()) && !selectIsServerUnreachable(getState());
      if (canListen) {
        dispatch(writeRemoved(id));
      } else {
        dispatch(expireSentWrite(id));
      }
    });
  };
}

function completeWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The record goes before the next write starts, so a restart cannot replay them out of order.
    await dispatch(deleteStoredWrite(write));
    for (const { id, status, content } of selectQueuedWrites(getState())) {
      if (status === 'sent' && isSameField(content, write.content)) {
        dispatch(writeRemoved(id));
      }
    }
    dispatch(writeUpdated({ id: write.id, changes: { status: 'sent' } }));
    dispatch(removeCachedWrites());
    dispatch(expireSentWrite(write.id));
  };
}

function delayWrite({ id, failureCount }: QueuedWrite): AppThunk {
  return (dispatch, getState, { startTimer }) => {
    dispatch(writeUpdated({ id, changes: { status: 'delayed', failureCount: failureCount + 1 } }));
    startTimer(getRetryDelayMs(failureCount + 1), () => {
      if (getState().writeQueue.entities[id]?.status === 'delayed') {
        dispatch(writeUpdated({ id, changes: { status: 'waiting' } }));
        dispatch(flushWriteQueue());
      }
    });
  };
}

function failWrite(write: QueuedWrite, error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage }) => {
    const latestWrite = selectQueuedWrites(getState())
      .filter(({ content }) => isSameField(content, write.content))
      .pop();
    if (latestWrite?.id !== write.id) {
      // The user has discarded or replaced it, so a retry would undo their newer choice.
      await dispatch(discardWrite(write));
      return;
    }
    const changes = { status: 'failed', errorCode: convertToDomainError(error).code } as const;
    dispatch(writeUpdated({ id: write.id, changes }));
    // A record that stays `waiting` is denied again after a restart.
    await reportFailures(services.errorReporter, 'saveFailedWrite', [
      storage.queuedWrites.saveRecord({ ...write, ...changes }),
    ]);
  };
}

function sendWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(writeUpdated({ id: write.id, changes: { status: 'sending' } }));
    try {
      await executeWrite(services, write.content);
      await dispatch(completeWrite(write));
    } catch (error) {
      if (isTransientError(error) || hasErrorCode(error, 'RATE_LIMITED')) {
        dispatch(delayWrite(write));
      } else {
        await dispatch(failWrite(write, error));
      }
    } finally {
      dispatch(flushWriteQueue());
    }
  };
}

/** Starts the first waiting write of each channel and enrollment. */
export function flushWriteQueue(): AppThunk {
  return (dispatch, getState, { signal }) => {
    if (selectIsOnline(getState()) && !signal.aborted) {
      for (const write of selectSendableWrites(getState())) {
        void dispatch(sendWrite(write));
      }
    }
  };
}
