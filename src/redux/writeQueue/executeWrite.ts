import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { Services } from '../../services/Services';
import { getWritePhoto, type WriteContent } from './queuedWrite';

/** Every step is idempotent, so a write whose reply was lost can run again from the start. */
export async function executeWrite(
  { database, errorReporter, mediaStore, photoPicker }: Services,
  content: WriteContent,
): Promise<void> {
  const photo = getWritePhoto(content);
  if (photo) {
    await mediaStore.upload(await photoPicker.getFileUri(photo.fileName), photo.storageKey);
  }

  switch (content.type) {
    case 'message':
      await database.createMessage(content.message);
      break;
    case 'tick':
      await database.updateProgress(content.target, { done: content.done });
      break;
    case 'proofPhoto': {
      const photoKey = photo?.storageKey ?? null;
      const { photoKey: replacedKey } = await database.updateProgress(content.target, { photoKey });
      if (replacedKey && replacedKey !== photoKey) {
        // The server keeps submitted proof, and `deleteOrphanedPhotos` collects any other failure.
        void reportFailures(errorReporter, 'deleteReplacedPhoto', [mediaStore.delete(replacedKey)]);
      }
    }
  }
}
