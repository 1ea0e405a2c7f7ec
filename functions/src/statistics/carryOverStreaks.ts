import {
  continueStreak,
  getDay,
  getMonth,
  getStreak,
  type MemberStatistics,
} from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readQuery, updateDocument } from '../database/documents';
import type { JobSummary } from '../jobs/processDocuments';
import { runTransactionalJob } from '../jobs/runTransactionalJob';

/** Sets `openingStreak` on the document of `month` and on the member's later ones up to today. */
async function updateOpeningStreaks(
  { database, transaction, group, now }: GroupTransactionContext,
  { id, userId, month }: MemberStatistics,
): Promise<void> {
  const { memberStatistics } = database;
  const today = getDay(now, group.timeZone);
  const newestFirst = memberStatistics
    .where('groupId', '==', group.id)
    .where('userId', '==', userId)
    .orderBy('month', 'desc');
  const [previousDocuments, affectedDocuments] = await Promise.all([
    readQuery(transaction, newestFirst.where('month', '<', month).limit(1)),
    readQuery(
      transaction,
      newestFirst.where('month', '>=', month).where('month', '<=', getMonth(today)),
    ),
  ]);

  let openingStreak = getStreak(previousDocuments, today);
  for (const document of affectedDocuments.reverse()) {
    if (document.openingStreak !== openingStreak) {
      updateDocument(transaction, memberStatistics.doc(document.id), { openingStreak });
    }
    openingStreak = continueStreak(openingStreak, document, today);
  }
  updateDocument(transaction, memberStatistics.doc(id), { streakCheckAt: null });
}

/**
 * Carries each streak out of the months that have ended or changed since, so that the app computes
 * a streak of any length from a member's latest documents.
 */
export function carryOverStreaks(database: Database, now: number): Promise<JobSummary> {
  const { memberStatistics } = database;
  const query = memberStatistics.where('streakCheckAt', '<=', Timestamp.fromMillis(now));
  return runTransactionalJob(
    { database, now },
    memberStatistics,
    { name: 'carryOverStreaks', query, orderField: 'streakCheckAt' },
    updateOpeningStreaks,
  );
}
