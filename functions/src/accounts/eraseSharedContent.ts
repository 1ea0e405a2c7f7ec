import { isMessageRemoved } from '@tallystar/domain';
import { FieldValue, Timestamp, type DocumentData, type Query } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { iteratePages } from '../database/iteratePages';

/** Commits once per page. */
async function updateQueryResults<Document>(
  query: Query<Document>,
  shouldUpdate: (document: Document) => boolean,
  changes: DocumentData,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    page
      .filter(snapshot => shouldUpdate(snapshot.data()))
      .forEach(snapshot => batch.update(snapshot.ref, changes));
    await batch.commit();
  }
}

/**
 * Erases the name, avatar, text and photo keys of `userId` from the documents that their groups keep.
 * Memberships stay, because refunds and the balance audit need them.
 */
export async function eraseSharedContent(
  { memberships, messages, enrollments }: Database,
  userId: string,
  now: number,
): Promise<void> {
  await Promise.all([
    updateQueryResults(
      memberships.where('userId', '==', userId),
      ({ displayName }) => displayName !== '',
      { displayName: '', avatarEmoji: FieldValue.delete(), pairingTimes: FieldValue.delete() },
    ),
    updateQueryResults(
      messages.where('senderId', '==', userId),
      message => !isMessageRemoved(message),
      { text: '', imageKey: null, removedAt: Timestamp.fromMillis(now) },
    ),
    updateQueryResults(
      enrollments.where('userId', '==', userId),
      ({ submission }) => !!submission?.photos.length,
      { 'submission.photos': [] },
    ),
  ]);
}
