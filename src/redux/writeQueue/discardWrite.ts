import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { AppThunk } from '../store';
import { getWritePhoto, isSameField, type QueuedWrite, type WriteStatus } from './queuedWrite';
import { selectQueuedWrites } from './writeQueueSelectors';
import { writeRemoved } from './writeQueueSlice';

const IDLE_STATUSES: WriteStatus[] = ['waiting', 'delayed', 'failed'];

export function deleteStoredWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, storage }) => {
    await storage.queuedWrites.deleteRecord(write.id);
    const photo = getWritePhoto(write.content);
    if (photo) {
      // The next launch deletes any file that is left behind.
      void reportFailures(services.errorReporter, 'deletePhotoFile', [
        services.photoPicker.deleteFile(photo.fileName),
      ]);
    }
  };
}

export function discardWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(writeRemoved(write.id));
    await dispatch(deleteStoredWrite(write));
  };
}

function discardMatchingWrites(isMatch: (write: QueuedWrite) => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const writes = selectQueuedWrites(getState()).filter(isMatch);
    await Promise.all(writes.map(write => dispatch(discardWrite(write))));
  };
}

/** Keeps a photo that the user has already replaced or removed from being uploaded. */
export function discardReplacedWrites(newWrite: QueuedWrite): AppThunk<Promise<void>> {
  return discardMatchingWrites(
    ({ sequence, status, content }) =>
      sequence < newWrite.sequence &&
      IDLE_STATUSES.includes(status) &&
      isSameField(content, newWrite.content),
  );
}

/** Discards the task's ticks and proof photos. Its chat messages stay. */
export function discardProgressWrites(taskId: string): AppThunk<Promise<void>> {
  return discardMatchingWrites(
    ({ content }) => content.type !== 'message' && content.target.taskId === taskId,
  );
}
