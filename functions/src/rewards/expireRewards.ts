import { isRewardExpired, type Reward } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readDocuments } from '../database/documents';
import { processDocuments, type JobSummary } from '../jobs/processDocuments';
import { endReward } from './endReward';

async function expireReward(context: TransactionContext, { id, groupId }: Reward): Promise<void> {
  const { database, transaction, now } = context;
  // The reward may have been funded, archived or extended since the job's query.
  const [reward, group] = await readDocuments(
    transaction,
    database.rewards.doc(id),
    database.groups.doc(groupId),
  );
  if (!group || group.isDeleting || reward?.state !== 'active' || !isRewardExpired(reward, now)) {
    return;
  }

  await endReward({ ...context, group }, reward, { state: 'expired', actorId: null });
}

/** Expires and refunds each due reward in a transaction of its own. */
export function expireRewards(database: Database, now: number): Promise<JobSummary> {
  const dueRewards = database.rewards
    .where('state', '==', 'active')
    .where('expiresAt', '<=', Timestamp.fromMillis(now))
    .orderBy('expiresAt');
  return processDocuments(dueRewards, reward =>
    database.firestore.runTransaction(transaction =>
      expireReward({ database, transaction, now }, reward),
    ),
  );
}
