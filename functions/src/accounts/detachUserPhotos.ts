import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { iteratePages } from '../database/iteratePages';

/** Removes the keys of `userId`'s photos from what others still see, so that none fails to load. */
export async function detachUserPhotos(
  database: Database,
  userId: string,
  now: number,
): Promise<void> {
  const { firestore, messages, enrollments } = database;

  for await (const page of iteratePages(messages.where('senderId', '==', userId))) {
    const batch = firestore.batch();
    for (const message of page.filter(snapshot => snapshot.data().imageKey !== null)) {
      const tombstone = message.data().text === '' && { removedAt: Timestamp.fromMillis(now) };
      batch.update(message.ref, { imageKey: null, ...tombstone });
    }
    await batch.commit();
  }

  for await (const page of iteratePages(enrollments.where('userId', '==', userId))) {
    const batch = firestore.batch();
    for (const enrollment of page.filter(snapshot => snapshot.data().submission?.photos.length)) {
      batch.update(enrollment.ref, { 'submission.photos': [] });
    }
    await batch.commit();
  }
}
