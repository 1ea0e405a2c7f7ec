import {
  buildRewardSchema,
  findEditRewardError,
  findEligibleUserIdsError,
  normalizeRewardFields,
  throwIfError,
  type EditRewardInput,
  type Reward,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { parseInput } from '../commands/parseInput';
import { deleteDocuments, updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { notifyMembers } from '../notifications/notifyMembers';
import { readTargetReminders } from '../reminders/reminderQueries';

function notifyContributors(
  context: GroupCommandContext,
  previousReward: Reward,
  { title, emoji, expiresAt }: Pick<Reward, 'title' | 'emoji' | 'expiresAt'>,
): void {
  const contributorIds = previousReward.shares.map(({ userId }) => userId);
  const content = { actorId: context.userId, subjectId: previousReward.id, title, emoji };
  if (title !== previousReward.title) {
    const previousTitle = previousReward.title;
    notifyMembers(context, contributorIds, { ...content, type: 'rewardRenamed', previousTitle });
  }
  if (expiresAt !== previousReward.expiresAt) {
    notifyMembers(context, contributorIds, { ...content, type: 'rewardExpiryChanged' });
  }
}

export async function editReward(
  context: GroupCommandContext,
  { groupId, rewardId, ...changes }: EditRewardInput,
): Promise<void> {
  const { database, transaction, group, now } = context;
  const reference = database.rewards.doc(rewardId);
  const reward = await readGroupDocument(context, reference);
  const reminders = changes.expiresAt === null ? await readTargetReminders(context, rewardId) : [];

  throwIfError(findEditRewardError(reward, changes, now));
  const fields = normalizeRewardFields(
    parseInput(buildRewardSchema(now), { ...reward, ...changes }),
  );
  throwIfError(findEligibleUserIdsError(group, fields.eligibleUserIds, reward.eligibleUserIds));

  updateDocument(transaction, reference, fields);
  deleteDocuments(transaction, reminders);
  notifyContributors(context, reward, fields);
}
