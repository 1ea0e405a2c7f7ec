import {
  buildEmptyStatistics,
  COUNT_NAMES,
  getMonth,
  type StatisticsChange,
} from '@tallystar/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';

/** Adds `counts` to a member's day, without a read. */
export function incrementStatistics(
  { database, transaction, group }: GroupTransactionContext,
  { userId, day, counts }: StatisticsChange,
): void {
  const document = buildEmptyStatistics(group.id, userId, day);
  const increments = Object.fromEntries(
    COUNT_NAMES.filter(name => counts[name] !== 0).map(name => [
      name,
      FieldValue.increment(counts[name]),
    ]),
  );
  const { earnedStars } = increments;
  transaction.set(
    database.memberStatistics.doc(document.id),
    { ...document, days: { [day]: increments }, ...(earnedStars && { earnedStars }) },
    { merge: true },
  );
}

/** Marks or unmarks `days`. Each `scope` has its own mark, so clearing one leaves the other. */
export function writeAbsenceDays(
  { database, transaction, group }: GroupTransactionContext,
  userIds: string[],
  scope: 'member' | 'group',
  days: string[],
  isAbsent: boolean,
): void {
  const mark = scope === 'member' ? { isMemberAbsent: isAbsent } : { isGroupAbsent: isAbsent };
  for (const month of new Set(days.map(getMonth))) {
    const marksByDay = Object.fromEntries(
      days.filter(day => getMonth(day) === month).map(day => [day, mark]),
    );
    for (const userId of userIds) {
      const document = buildEmptyStatistics(group.id, userId, `${month}-01`);
      transaction.set(
        database.memberStatistics.doc(document.id),
        { ...document, days: marksByDay },
        { merge: true },
      );
    }
  }
}
