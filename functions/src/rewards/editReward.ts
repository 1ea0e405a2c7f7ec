import {
  buildRewardSchema,
  findEditRewardError,
  normalizeRewardFields,
  throwIfError,
  type EditRewardInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { parseInput } from '../commands/parseInput';
import {
  assertInGroup,
  deleteDocuments,
  readDocuments,
  updateDocument,
} from '../database/documents';
import { readTargetReminders } from '../reminders/readTargetReminders';

export async function editReward(
  context: GroupCommandContext,
  { groupId, rewardId, ...changes }: EditRewardInput,
): Promise<void> {
  const { database, transaction, now } = context;
  const reference = database.rewards.doc(rewardId);
  const [reward] = await readDocuments(transaction, reference);
  const reminders = changes.expiresAt === null ? await readTargetReminders(context, rewardId) : [];

  assertInGroup(reward, groupId, 'rewardId');
  throwIfError(findEditRewardError(reward, changes, now));
  const fields = parseInput(buildRewardSchema(now), { ...reward, ...changes });

  updateDocument(transaction, reference, normalizeRewardFields(fields));
  deleteDocuments(transaction, reminders);
}
