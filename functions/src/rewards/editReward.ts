import {
  buildRewardSchema,
  findEditRewardError,
  normalizeRewardFields,
  throwIfError,
  type EditRewardInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { parseInput } from '../commands/parseInput';
import { deleteDocuments, updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { readTargetReminders } from '../reminders/reminderQueries';

export async function editReward(
  context: GroupCommandContext,
  { groupId, rewardId, ...changes }: EditRewardInput,
): Promise<void> {
  const { database, transaction, now } = context;
  const reference = database.rewards.doc(rewardId);
  const reward = await readGroupDocument(context, reference);
  const reminders = changes.expiresAt === null ? await readTargetReminders(context, rewardId) : [];

  throwIfError(findEditRewardError(reward, changes, now));
  const fields = parseInput(buildRewardSchema(now), { ...reward, ...changes });

  updateDocument(transaction, reference, normalizeRewardFields(fields));
  deleteDocuments(transaction, reminders);
}
