import { DomainError } from '@tallystar/domain';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { Services } from '../../services/Services';
import type { OutboxEntry, QueuedPhoto } from './outboxEntry';

/** Rejects once `signal` has aborted, so that the document of a discarded entry is not written. */
async function uploadPhoto(
  { mediaStore, photoPicker }: Services,
  { fileName, storageKey }: QueuedPhoto,
  signal: AbortSignal,
): Promise<void> {
  await mediaStore.upload(await photoPicker.getFileUri(fileName), storageKey, signal);
  if (signal.aborted) {
    throw new DomainError('UNREACHABLE', `The upload of storageKey=${storageKey} was aborted`);
  }
}

export async function sendChatMessage(
  services: Services,
  { content: { message, photo } }: OutboxEntry<'message'>,
  signal: AbortSignal,
): Promise<void> {
  if (photo) {
    await uploadPhoto(services, photo, signal);
  }
  await services.database.createMessage(message);
}

export async function sendProofPhoto(
  services: Services,
  { content: { target, photo } }: OutboxEntry<'proofPhoto'>,
  signal: AbortSignal,
): Promise<void> {
  const { database, errorReporter, mediaStore } = services;
  if (photo) {
    await uploadPhoto(services, photo, signal);
  }
  const photoKey = photo?.storageKey ?? null;
  const { photoKey: replacedKey } = await database.updateProgress(target, { photoKey });
  if (replacedKey && replacedKey !== photoKey) {
    // The server keeps submitted proof, and `deleteOrphanedPhotos` collects any other failure.
    void reportFailures(errorReporter, 'deleteReplacedPhoto', [mediaStore.delete(replacedKey)]);
  }
}
