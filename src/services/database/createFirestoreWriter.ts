import {
  applyReadMark,
  decodeTimeFields,
  getEnrollmentId,
  getProgressId,
  getReadMarksId,
  hasErrorCode,
  INITIAL_READ_TIMES,
} from '@tallystar/domain';
import {
  arrayRemove,
  arrayUnion,
  doc,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import type { DatabaseWriter } from './DatabaseService';
import { awaitFirestoreRequest } from './firestoreErrors';

export function createFirestoreWriter(firestore: Firestore): DatabaseWriter {
  // Offline, `setDoc` keeps a write in memory and sends it later, even after the user was told that
  // it failed or has discarded it. A transaction fails instead, so only the outbox retries.
  function commitTransaction<Result>(
    execute: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return awaitFirestoreRequest(
      runTransaction(firestore, async transaction => execute(transaction), { maxAttempts: 1 }),
    );
  }

  return {
    createProfile: ({ id, ...fields }) =>
      commitTransaction(async transaction => {
        const profile = await transaction.get(doc(firestore, 'users', id));
        if (!profile.exists()) {
          transaction.set(profile.ref, { ...fields, createdAt: serverTimestamp() });
        }
      }),

    updateProfile: (userId, changes) =>
      commitTransaction(transaction => {
        transaction.update(doc(firestore, 'users', userId), changes);
      }),

    updateProfileList: (userId, listName, item, isIncluded) =>
      commitTransaction(transaction => {
        const change = isIncluded ? arrayUnion(item) : arrayRemove(item);
        transaction.update(doc(firestore, 'users', userId), { [listName]: change });
      }),

    async createMessage({ id, ...fields }) {
      const reference = doc(firestore, 'messages', id);
      try {
        await commitTransaction(transaction => {
          transaction.set(reference, { ...fields, sentAt: serverTimestamp() });
        });
      } catch (error) {
        // The rules deny updates, so they also deny a retry whose first attempt was committed.
        const isStored =
          hasErrorCode(error, 'FORBIDDEN') &&
          (await commitTransaction(transaction => transaction.get(reference))).exists();
        if (!isStored) {
          throw error;
        }
      }
    },

    updateProgress: (target, changes) =>
      commitTransaction(async transaction => {
        const enrollmentId = getEnrollmentId(target.taskId, target.userId);
        const progress = await transaction.get(
          doc(firestore, 'progress', getProgressId(enrollmentId, target.subtaskId)),
        );
        const { done = false, photoKey = null } = progress.data() ?? {};
        transaction.set(progress.ref, { ...target, enrollmentId, done, photoKey, ...changes });
        return { done, photoKey };
      }),

    saveReminder: ({ id, ...fields }) =>
      commitTransaction(transaction => {
        transaction.set(doc(firestore, 'reminders', id), fields);
      }),

    deleteReminder: reminderId =>
      commitTransaction(transaction => {
        transaction.delete(doc(firestore, 'reminders', reminderId));
      }),

    saveReadMark: readMark =>
      commitTransaction(async transaction => {
        const { userId, groupId } = readMark;
        const readMarks = await transaction.get(
          doc(firestore, 'readMarks', getReadMarksId(userId, groupId)),
        );
        const readTimes = applyReadMark({ ...INITIAL_READ_TIMES, ...readMarks.data() }, readMark);
        transaction.set(readMarks.ref, { userId, groupId, ...readTimes });
      }),

    markNotificationsRead: notifications =>
      commitTransaction(async transaction => {
        const snapshots = await Promise.all(
          notifications.map(({ id }) => transaction.get(doc(firestore, 'notifications', id))),
        );
        snapshots.forEach((snapshot, index) => {
          const { createdAt } = decodeTimeFields(snapshot.data() ?? {});
          if (createdAt === notifications[index]?.createdAt) {
            transaction.update(snapshot.ref, { read: true });
          }
        });
      }),
  };
}
