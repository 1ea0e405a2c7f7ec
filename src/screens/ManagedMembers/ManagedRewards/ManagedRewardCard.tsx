import { getGoalShortfall, type Membership, type Reward } from '@tallystar/domain';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import { PendingStarsNotice } from '../../../components/outbox/PendingStarsNotice/PendingStarsNotice';
import { GoalSummary } from '../../../components/rewards/GoalCard/GoalSummary';
import { RewardProgressBar } from '../../../components/rewards/RewardProgressBar/RewardProgressBar';
import { SavingsProgressBar } from '../../../components/rewards/RewardProgressBar/SavingsProgressBar';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { Card } from '../../../components/ui/Card/Card';
import { formatNumber, formatStars } from '../../../format';
import { useCommand } from '../../../hooks/actions/useCommand';
import { usePendingStars } from '../../../hooks/outbox/usePendingStars';

interface ManagedRewardCardProps {
  reward: Reward;
  member: Membership;
  onPay(): void;
}

/** A disabled button's label says why. */
function describePayment(
  reward: Reward,
  starBalance: number,
): { label: string; disabled: boolean } {
  if (reward.type === 'group') {
    return { label: starBalance > 0 ? 'Contribute' : 'No stars yet', disabled: starBalance === 0 };
  }
  if (reward.stock === 0) {
    return { label: 'Sold out', disabled: true };
  }
  const shortfall = getGoalShortfall(reward, starBalance);
  return {
    label: shortfall > 0 ? `${formatNumber(shortfall)} to go` : 'Redeem',
    disabled: shortfall > 0,
  };
}

export function ManagedRewardCard({ reward, member, onPay }: ManagedRewardCardProps): ReactElement {
  const { groupId, userId: managedUserId, starBalance, pinnedRewardId } = member;
  const setPinnedReward = useCommand('setPinnedReward');
  const pendingStars = usePendingStars(groupId, reward.id);
  const isPinned = pinnedRewardId === reward.id;
  const isGroupReward = reward.type === 'group';
  const pinLabel = isPinned ? 'Unpin' : 'Set goal';
  const payment = describePayment(reward, starBalance);
  const caption = isGroupReward
    ? `${formatNumber(reward.contributedStars)} / ${formatNumber(reward.cost)}`
    : formatStars(reward.cost);

  return (
    <Card>
      <GoalSummary reward={reward} caption={caption} captionTone="secondary">
        {isGroupReward ? (
          <RewardProgressBar reward={reward} />
        ) : (
          <SavingsProgressBar reward={reward} starBalance={starBalance} />
        )}
      </GoalSummary>
      <PendingStarsNotice groupId={groupId} rewardId={reward.id} />
      <ButtonRow>
        <Button
          size="small"
          variant={isPinned ? 'tint' : 'outline'}
          icon={isPinned ? PinOff : Pin}
          label={pinLabel}
          accessibilityLabel={`${pinLabel}: ${reward.title}`}
          isLoading={setPinnedReward.isRunning}
          onPress={() =>
            setPinnedReward.run({ groupId, managedUserId, rewardId: isPinned ? null : reward.id })
          }
        />
        <Button
          size="small"
          label={payment.label}
          accessibilityLabel={`${payment.label}: ${reward.title}`}
          disabled={payment.disabled || pendingStars > 0}
          onPress={onPay}
        />
      </ButtonRow>
    </Card>
  );
}
