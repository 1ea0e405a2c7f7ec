import { getRewardLockReason, type Reward } from '@tallystar/domain';
import { useEffect } from 'react';
import { convertToFormValues, type RewardFormApi } from './rewardFormValues';

/**
 * A first contribution can lock the price while the editor holds another, which could then be
 * neither saved nor corrected.
 */
export function useLockedPriceReset({ setValue }: RewardFormApi, reward: Reward | null): void {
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
}
