import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { Services } from '../../services/Services';
import { eraseUserKeys, listStoredUserIds } from '../../services/storage/userStorage';
import { getEntryPhoto } from '../outbox/outboxEntry';
import { openSessionStorage } from '../sessionStorage';

/** Reads the stored outboxes, because that of an expired login has no session. */
async function listOutboxFileNames({ storage }: Services): Promise<string[]> {
  const userIds = await listStoredUserIds(storage);
  const outboxes = await Promise.all(
    userIds.map(userId => openSessionStorage(storage, userId).outbox.loadRecords()),
  );
  return outboxes
    .flatMap(({ records }) => records)
    .flatMap(({ content }) => getEntryPhoto(content)?.fileName ?? []);
}

/** Never rejects: a file that cannot be deleted now must not keep the app from opening. */
export function deleteUnusedPhotos(services: Services): Promise<void> {
  return reportFailures(services.errorReporter, 'deleteUnusedPhotos', [
    listOutboxFileNames(services).then(services.photoPicker.deleteFilesExcept),
  ]);
}

/** Erases the caches, outboxes, drafts and photo files of `userIds`, and of nobody else. */
export async function eraseAccountData(services: Services, userIds: string[]): Promise<void> {
  await Promise.all(userIds.map(userId => eraseUserKeys(services.storage, userId)));
  await deleteUnusedPhotos(services);
}
