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
import { updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { notifyMembers } from '../notifications/notifyMembers';
import { readReminderEdit, writeReminderEdit } from '../reminders/reminderEdits';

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

  throwIfError(findEditRewardError(reward, changes, now));
  const fields = normalizeRewardFields(
    parseInput(buildRewardSchema(now), { ...reward, ...changes }),
  );
  throwIfError(findEligibleUserIdsError(group, fields.eligibleUserIds, reward.eligibleUserIds));
  const reminderEdit = await readReminderEdit(context, reward, { ...reward, ...fields });

  updateDocument(transaction, reference, fields);
  writeReminderEdit(context, reminderEdit);
  notifyContributors(context, reward, fields);
}
