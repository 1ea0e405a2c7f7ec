import { TARGET_COLLECTIONS, type ReminderTarget, type TargetType } from '@tallystar/domain';
import type { DocumentQuery } from '../services/database/DocumentQuery';

/** Does not grow with history: commands and the reconciler delete those of finished targets. */
export function buildMyRemindersQuery(userId: string): DocumentQuery<'reminders'> {
  return { collection: 'reminders', groupId: null, where: [['userId', '==', userId]] };
}

export function getTargetQuery({
  groupId,
  targetType,
  targetId,
}: ReminderTarget): DocumentQuery<(typeof TARGET_COLLECTIONS)[TargetType]> {
  return { collection: TARGET_COLLECTIONS[targetType], groupId, documentId: targetId };
}

/** Its result changes whenever any of the group's tasks does, for one read. */
export function buildLastUpdatedTaskQuery(groupId: string): DocumentQuery<'tasks'> {
  return { collection: 'tasks', groupId, orderBy: 'updatedAt', limit: 1 };
}

/** Its result changes whenever any of the group's series does, for one read. */
export function buildLastUpdatedSeriesQuery(groupId: string): DocumentQuery<'taskSeries'> {
  return { collection: 'taskSeries', groupId, orderBy: 'updatedAt', limit: 1 };
}
