import {
  getRewardChanges,
  getRewardLockReason,
  hasErrorCode,
  type DomainError,
  type Reward,
  type RewardFields,
} from '@tallystar/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { formatNumber } from '../../format';
import { createSchemaResolver } from '../../forms/createSchemaResolver';
import { useCommand } from '../../hooks/actions/useCommand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  buildRewardFormSchema,
  convertToFormValues,
  type RewardFormValues,
} from './rewardFormValues';

export interface RewardFormOptions {
  groupId: string;
  /** The current state of the edited reward, or null for a new one. */
  reward: Reward | null;
  initialFields: RewardFields;
  now: number;
}

interface RewardFormState {
  form: UseFormReturn<RewardFormValues, unknown, RewardFields>;
  saveReward(): void;
  isSaving: boolean;
  saveError: DomainError | null;
  discardSheet: ReactElement;
}

export function useRewardForm({
  groupId,
  reward,
  initialFields,
  now,
}: RewardFormOptions): RewardFormState {
  const navigation = useAppNavigation();
  const form = useForm({
    defaultValues: convertToFormValues(initialFields),
    resolver: createSchemaResolver(buildRewardFormSchema(now)),
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const addCommand = useCommand('addReward', { errorDisplay: 'inline' });
  const editCommand = useCommand('editReward', { errorDisplay: 'inline' });
  const initialRewardRef = useRef(reward);
  const { setValue } = form;

  // A first contribution can lock the price while the editor holds another, which could then be
  // neither saved nor corrected.
  useEffect(() => {
    if (reward && getRewardLockReason(reward, 'cost')) {
      const { cost, isCash, cashAmount } = convertToFormValues(reward);
      setValue('cost', cost, { shouldValidate: true });
      setValue('isCash', isCash);
      setValue('cashAmount', cashAmount);
      if (isCash) {
        setValue('currency', reward.currency);
      }
    }
  }, [reward, setValue]);

  async function addReward(fields: RewardFields): Promise<void> {
    const outcome = await addCommand.run({ groupId, ...fields });
    if (outcome.isSuccess) {
      allowLeaving();
      navigation.replace('RewardDetail', { groupId, rewardId: outcome.result.rewardId });
    }
  }

  async function editReward(initialReward: Reward, fields: RewardFields): Promise<void> {
    const changes = getRewardChanges(initialReward, fields);
    const outcome = await editCommand.run({ groupId, rewardId: initialReward.id, ...changes });
    if (outcome.isSuccess) {
      allowLeaving();
      navigation.goBack();
    } else if (hasErrorCode(outcome.error, 'STOCK_CHANGED')) {
      const { stock } = outcome.error.details;
      reportStockChange({ ...initialReward, stock: stock === undefined ? null : Number(stock) });
    }
  }

  /** Shows the current stock, and makes it the value that the next save expects. */
  function reportStockChange(restockedReward: Reward): void {
    const { stock } = restockedReward;
    initialRewardRef.current = restockedReward;
    editCommand.clearError();
    form.setError('stock', {
      message: `The stock changed to ${stock === null ? 'unlimited' : formatNumber(stock)} while you were editing. Check it and save again.`,
    });
  }

  return {
    form,
    saveReward: form.handleSubmit(fields =>
      initialRewardRef.current ? editReward(initialRewardRef.current, fields) : addReward(fields),
    ),
    isSaving: addCommand.isRunning || editCommand.isRunning,
    saveError: addCommand.error ?? editCommand.error,
    discardSheet,
  };
}
