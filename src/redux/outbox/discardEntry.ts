import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { AppThunk } from '../store';
import { listDependents } from './listDependents';
import { canDiscardEntry, getEntryPhoto, type OutboxEntry } from './outboxEntry';
import { selectEntry, selectOutboxEntries } from './outboxSelectors';
import { entriesRemoved } from './outboxSlice';

export function deleteStoredEntry({ id, content }: OutboxEntry): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, storage }) => {
    await storage.outbox.deleteRecord(id);
    const photo = getEntryPhoto(content);
    if (photo) {
      // The next launch deletes any file that is left behind.
      void reportFailures(services.errorReporter, 'deletePhotoFile', [
        services.photoPicker.deleteFile(photo.fileName),
      ]);
    }
  };
}

export function deleteEntries(entries: OutboxEntry[]): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(entriesRemoved(entries.map(({ id }) => id)));
    await Promise.all(entries.map(entry => dispatch(deleteStoredEntry(entry))));
  };
}

/** Removes an entry with its dependents, and aborts its upload. It also dismisses an outcome. */
export function discardEntry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), id);
    if (entry && canDiscardEntry(entry)) {
      const dependents = listDependents(selectOutboxEntries(getState()), entry);
      await dispatch(deleteEntries([entry, ...dependents]));
    }
  };
}
