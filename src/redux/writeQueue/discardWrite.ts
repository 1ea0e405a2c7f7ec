import { writeRemoved } from '../slices/writeQueueSlice';
import type { AppThunk } from '../store';
import { getWritePhoto, type QueuedWrite } from './queuedWrite';

export function deleteStoredWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, storage }) => {
    await storage.queuedWrites.deleteRecord(write.id);
    const photo = getWritePhoto(write.content);
    if (photo) {
      // The next launch deletes any file that is left behind.
      void Promise.allSettled([services.photoPicker.deleteFile(photo.fileName)]);
    }
  };
}

export function discardWrite(write: QueuedWrite): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(writeRemoved(write.id));
    await dispatch(deleteStoredWrite(write));
  };
}
