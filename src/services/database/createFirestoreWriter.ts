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
import { repeatAfterLostReply } from '../common/repeatAfterLostReply';
import type { DatabaseWriter } from './DatabaseService';
import { awaitFirestoreRequest } from './firestoreErrors';

/** `assertSessionActive` rejects with UNAUTHENTICATED once the user's session has ended. */
export function createFirestoreWriter(
  firestore: Firestore,
  assertSessionActive: () => Promise<void>,
): DatabaseWriter {
  // Offline, `setDoc` keeps a write in memory and sends it later, even after the user was told that
  // it failed or has discarded it. A transaction fails instead.
  async function commitTransaction<Result>(
    execute: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      return await awaitFirestoreRequest(
        runTransaction(firestore, async transaction => execute(transaction), { maxAttempts: 1 }),
      );
    } catch (error) {
      // The rules also deny an ended session, whose outbox must wait for the next sign-in.
      if (hasErrorCode(error, 'FORBIDDEN')) {
        await assertSessionActive();
      }
      throw error;
    }
  }

  /** For the writes that the outbox does not repeat. */
  function commitWithRetries(
    execute: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void> {
    return repeatAfterLostReply(() => commitTransaction(execute));
  }

  return {
    createProfile: ({ id, ...fields }) =>
      commitWithRetries(async transaction => {
        const profile = await transaction.get(doc(firestore, 'users', id));
        if (!profile.exists()) {
          transaction.set(profile.ref, { ...fields, createdAt: serverTimestamp() });
        }
      }),

    updateProfile: (userId, changes) =>
      commitWithRetries(transaction => {
        transaction.update(doc(firestore, 'users', userId), changes);
      }),

    updateProfileList: (userId, listName, item, isIncluded) =>
      commitWithRetries(transaction => {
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
      commitWithRetries(transaction => {
        transaction.set(doc(firestore, 'reminders', id), fields);
      }),

    deleteReminder: reminderId =>
      commitWithRetries(transaction => {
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
