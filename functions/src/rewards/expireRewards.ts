import { isRewardExpired, type Reward } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import type { JobSummary } from '../jobs/processDocuments';
import { runTransactionalJob } from '../jobs/runTransactionalJob';
import { endReward } from './endReward';

async function expireReward(context: GroupTransactionContext, reward: Reward): Promise<void> {
  // The reward may have been funded, archived or extended since the job's query.
  if (reward.state === 'active' && isRewardExpired(reward, context.now)) {
    await endReward(context, reward, { state: 'expired', actorId: null });
  }
}

/** Expires and refunds each due reward in a transaction of its own. */
export function expireRewards(database: Database, now: number): Promise<JobSummary> {
  const query = database.rewards
    .where('state', '==', 'active')
    .where('expiresAt', '<=', Timestamp.fromMillis(now));
  return runTransactionalJob(
    { database, now },
    database.rewards,
    { name: 'expireRewards', query, orderField: 'expiresAt' },
    expireReward,
  );
}
