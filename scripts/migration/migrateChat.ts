import { deriveReadTimes, getReadMarksId, RECENT_MESSAGE_COUNT_V1 } from '@tallystar/domain';
import type { Timestamp } from 'firebase-admin/firestore';
import { eraseSharedContent } from '../../functions/src/accounts/eraseSharedContent';
import type { GroupTransactionContext } from '../../functions/src/commands/commandContext';
import { readDocuments } from '../../functions/src/database/documents';
import { iteratePages } from '../../functions/src/database/iteratePages';
import type { GroupMigrationContext } from './runMigrationStep';

/** Format 1 kept the messages of a deleted account, whose memberships have no display name. */
export async function eraseDeletedAccountMessages({
  database,
  group,
  now,
}: GroupMigrationContext): Promise<void> {
  const query = database.memberships
    .where('groupId', '==', group.id)
    .where('displayName', '==', '');
  for await (const page of iteratePages(query)) {
    for (const membership of page) {
      await eraseSharedContent(database, membership.data().userId, now);
    }
  }
}

/** The app keeps the fraction of a millisecond, which the Admin SDK's `toMillis` drops. */
function getExactMilliseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * 1000 + nanoseconds / 1_000_000;
}

/** Without read marks, the group's whole chat history would be unread. It reads and then writes. */
export async function writeReadMarks({
  database,
  transaction,
  group,
}: GroupTransactionContext): Promise<void> {
  const snapshot = await transaction.get(
    database.messages
      .where('groupId', '==', group.id)
      .orderBy('sentAt', 'desc')
      .limit(RECENT_MESSAGE_COUNT_V1 + 1),
  );
  if (snapshot.empty) {
    return;
  }
  const messages = snapshot.docs.map(message => ({
    ...message.data(),
    sentAt: getExactMilliseconds(message.get('sentAt')),
  }));
  const storedMarks = await readDocuments(
    transaction,
    ...group.memberIds.map(userId => database.readMarks.doc(getReadMarksId(userId, group.id))),
  );

  group.memberIds.forEach((userId, index) => {
    const id = getReadMarksId(userId, group.id);
    const readTimes = deriveReadTimes(messages, userId, storedMarks[index]);
    transaction.set(database.readMarks.doc(id), { ...readTimes, id, userId, groupId: group.id });
  });
}
