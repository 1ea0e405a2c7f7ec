import type { ContributeStarsInput } from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { createKeyedQueue } from '../commands/createKeyedQueue';
import { runGroupTransaction } from '../commands/transactions';
import { contributeStars, listContributionReferences } from './contributeStars';

const enqueueByRewardId = createKeyedQueue();

export function runContributionTransaction(
  commandContext: CommandContext,
  input: ContributeStarsInput,
): Promise<void> {
  return runGroupTransaction(
    commandContext,
    input.groupId,
    'member',
    listContributionReferences(commandContext, input),
    (context, documents) => contributeStars(context, input, documents),
  );
}

/**
 * Simultaneous contributions to one reward abort each other, and each retry waits for seconds, so
 * an instance runs them one at a time. Between instances, the transaction alone keeps them correct.
 */
export function enqueueContribution(
  context: CommandContext,
  input: ContributeStarsInput,
): Promise<void> {
  return enqueueByRewardId(input.rewardId, () => runContributionTransaction(context, input));
}
