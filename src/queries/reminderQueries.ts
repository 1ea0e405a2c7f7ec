import type { DocumentQuery } from '../services/database/DocumentQuery';

/** Does not grow with history: commands and the reconciler delete those of finished targets. */
export function buildMyRemindersQuery(userId: string): DocumentQuery<'reminders'> {
  return { collection: 'reminders', groupId: null, where: [['userId', '==', userId]] };
}
