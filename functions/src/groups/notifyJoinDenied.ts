import { hasErrorCode, HOUR_MS } from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { countAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { notifyGroupEvent } from './notifyGroupEvent';

const NOTIFICATION_LIMIT: RateLimit = { name: 'joinDenied', maxAttempts: 1, windowMs: HOUR_MS };

/** Tells the admins that the group was full for the caller, at most once an hour per caller. */
export async function notifyJoinDenied(context: CommandContext, groupId: string): Promise<void> {
  const { database, userId, now } = context;
  try {
    await countAttempt(context, NOTIFICATION_LIMIT, `${groupId}/${userId}`);
  } catch (error) {
    if (hasErrorCode(error, 'RATE_LIMITED')) {
      return;
    }
    throw error;
  }

  await runQueuedTransaction(database, groupId, async transaction => {
    const [group] = await readDocuments(transaction, database.groups.doc(groupId));
    if (group && !group.isDeleting) {
      notifyGroupEvent({ database, transaction, group, now }, group.adminIds, {
        type: 'joinDenied',
        actorId: null,
      });
    }
  });
}
