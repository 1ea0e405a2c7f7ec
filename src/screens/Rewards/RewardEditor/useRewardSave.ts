import {
  findEditRewardError,
  findGroupRewardPlanError,
  getRewardChanges,
  hasErrorCode,
  normalizeRewardFields,
  type DomainError,
  type Group,
  type Reward,
  type RewardFields,
} from '@tallystar/domain';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { EditorSaveState } from '../../../components/forms/Editor/EditorSaveBar';
import { describeError } from '../../../errors/errorMessages';
import { formatNumber } from '../../../format';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useCreateCommand } from '../../../hooks/actions/useCreateCommand';
import type { RewardFormApi } from './rewardFormValues';

interface RewardSaveOptions {
  group: Group;
  /** Null for a new reward. */
  reward: Reward | null;
  form: RewardFormApi;
  now: number;
}

interface RewardSave extends EditorSaveState {
  /** Resolves to the reward's id, or to null when it was not saved. */
  saveFields(fields: RewardFields): Promise<string | null>;
  /** Set while the plan does not allow a new reward of the selected type. */
  planLimitError: DomainError | null;
}

export function useRewardSave({ group, reward, form, now }: RewardSaveOptions): RewardSave {
  const groupId = group.id;
  const addReward = useCreateCommand(
    'addReward',
    (fields, { rewardId }, savedFields) => ({
      name: 'editReward',
      input: { groupId, rewardId, ...getRewardChanges(normalizeRewardFields(savedFields), fields) },
    }),
    { errorDisplay: 'inline' },
  );
  const editReward = useCommand('editReward', { errorDisplay: 'inline' });
  const command = reward ? editReward : addReward;
  const initialRewardRef = useRef(reward);

  const isGroupReward = useWatch({ control: form.control, name: 'type' }) === 'group';
  const planLimitError = !reward && isGroupReward ? findGroupRewardPlanError(group, now) : null;
  const blockingError = reward ? findEditRewardError(reward, {}, now) : planLimitError;

  async function saveNewReward(fields: RewardFields): Promise<string | null> {
    const outcome = await addReward.run({ groupId, ...fields });
    return outcome.isSuccess ? outcome.result.rewardId : null;
  }

  async function saveEdits(initialReward: Reward, fields: RewardFields): Promise<string | null> {
    const changes = getRewardChanges(initialReward, fields);
    const outcome = await editReward.run({ groupId, rewardId: initialReward.id, ...changes });
    if (outcome.isSuccess) {
      return initialReward.id;
    }
    if (hasErrorCode(outcome.error, 'STOCK_CHANGED')) {
      const { stock } = outcome.error.details;
      reportStockChange({ ...initialReward, stock: stock === undefined ? null : Number(stock) });
    }
    return null;
  }

  /** Shows the current stock, and makes it the value that the next save expects. */
  function reportStockChange(restockedReward: Reward): void {
    const { stock } = restockedReward;
    initialRewardRef.current = restockedReward;
    editReward.clearError();
    form.setError('stock', {
      message: `The stock changed to ${stock === null ? 'unlimited' : formatNumber(stock)} while you were editing. Check it and save again.`,
    });
  }

  return {
    saveFields: fields =>
      initialRewardRef.current
        ? saveEdits(initialRewardRef.current, fields)
        : saveNewReward(fields),
    command,
    planLimitError,
    blockingReason: blockingError ? describeError(blockingError) : undefined,
  };
}
