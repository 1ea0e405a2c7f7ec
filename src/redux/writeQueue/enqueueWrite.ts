import { createClientId } from '../../services/common/createClientId';
import type { AppThunk } from '../store';
import { discardReplacedWrites } from './discardWrite';
import { flushWriteQueue } from './flushWriteQueue';
import { isSameField, type QueuedWrite, type WriteContent } from './queuedWrite';
import { selectQueuedWrites } from './writeQueueSelectors';
import { writeAdded, writeRemoved, writeUpdated } from './writeQueueSlice';

/** Stores a new or failed write as waiting, and only then lets the queue send it. */
export function scheduleWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const changes = { status: 'waiting', failureCount: 0, errorCode: null } as const;
    await storage.queuedWrites.saveRecord({ ...write, ...changes });
    dispatch(writeUpdated({ id: write.id, changes }));
    dispatch(flushWriteQueue());
  };
}

/** Resolves once the write is stored on the device. Rejects, and queues nothing, if it cannot be. */
export function enqueueWrite(content: WriteContent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queuedWrites = selectQueuedWrites(getState());
    const isFieldQueued = queuedWrites.some(write => isSameField(write.content, content));
    if (content.type === 'message' && isFieldQueued) {
      return;
    }

    const write: QueuedWrite = {
      id: createClientId(),
      sequence: (queuedWrites.at(-1)?.sequence ?? 0) + 1,
      content,
      queuedAt: Date.now(),
      status: 'storing',
      failureCount: 0,
      errorCode: null,
    };
    dispatch(writeAdded(write));
    try {
      await dispatch(scheduleWrite(write));
    } catch (error) {
      dispatch(writeRemoved(write.id));
      dispatch(flushWriteQueue());
      throw error;
    }

    await dispatch(discardReplacedWrites(write));
  };
}
