import { findRedeemError, getRewardTerms, hasErrorCode, type Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatStars } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { InsufficientStarsSheet } from './InsufficientStarsSheet';
import { PaymentSummary } from './PaymentSummary';
import { StarTransferSheet } from './StarTransferSheet';

/**
 * The values on screen when Redeem was tapped. Live values could change the price under the user's
 * finger, and would show the payment's own effect before its reply arrives.
 */
export interface RedemptionDraft {
  reward: Reward;
  starBalance: number;
}

interface RedeemSheetProps extends RedemptionDraft {
  onRedeemed(): void;
  onClose(): void;
}

/** Confirms a redemption, or explains why it is rejected. */
export function RedeemSheet({
  reward,
  starBalance,
  onRedeemed,
  onClose,
}: RedeemSheetProps): ReactElement {
  const { id: rewardId, groupId, cost } = reward;
  const now = useNow();
  const userId = useUserId();
  const redeemError = findRedeemError({ reward, userId, expectedCost: cost, starBalance, now });

  if (hasErrorCode(redeemError, 'INSUFFICIENT_STARS')) {
    return (
      <InsufficientStarsSheet
        reward={reward}
        starBalance={starBalance}
        error={redeemError}
        onClose={onClose}
      />
    );
  }
  return (
    <StarTransferSheet
      commandName="redeemReward"
      input={{ groupId, rewardId, expectedCost: cost, expectedTerms: getRewardTerms(reward) }}
      subject={reward}
      title="Redeem this reward?"
      message="You pay now, and an admin hands it over."
      confirmLabel={`Redeem for ${formatStars(cost)}`}
      onSuccess={onRedeemed}
      onClose={onClose}
    >
      <PaymentSummary reward={reward} stars={cost} starBalance={starBalance} />
    </StarTransferSheet>
  );
}
