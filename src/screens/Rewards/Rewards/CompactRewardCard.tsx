import {
  getMissingStars,
  getRewardStatus,
  isEligible,
  isGoal,
  type Membership,
  type Reward,
} from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { PendingStarsNotice } from '../../../components/outbox/PendingStarsNotice/PendingStarsNotice';
import { SavingsProgressBar } from '../../../components/rewards/RewardProgressBar/SavingsProgressBar';
import type { RedemptionDraft } from '../../../components/rewards/RewardSheets/RedeemSheet';
import { REWARD_APPEARANCES } from '../../../components/rewards/RewardStatusBadge/rewardAppearances';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { describeRewardStatus } from '../../../format/formatRewards';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { usePendingStars } from '../../../hooks/outbox/usePendingStars';
import { RewardPrice } from './RewardPrice';
import { RewardTitleRow } from './RewardTitleRow';

interface CompactRewardCardProps {
  reward: Reward;
  membership: Membership;
  now: number;
  onRedeem(draft: RedemptionDraft): void;
}

/** An individual reward, or an ended reward of either type. */
export const CompactRewardCard = memo(function CompactRewardCard({
  reward,
  membership,
  now,
  onRedeem,
}: CompactRewardCardProps): ReactElement {
  const { id: rewardId, groupId, title } = reward;
  const { userId, starBalance } = membership;
  const navigation = useAppNavigation();
  // The pending notice gives this reason. Offline, the section's heading does for every card.
  const { disabledReason } = useStarCommand('redeemReward', { subjectId: rewardId, title });
  const hasPendingStars = usePendingStars(groupId, rewardId) > 0;
  const status = getRewardStatus(reward, now);
  const isAvailable = status === 'available';
  const isOffered = isAvailable && isEligible(reward, userId);
  const hasInsufficientStars = isOffered && getMissingStars(reward.cost, starBalance) > 0;
  const isPinned = isGoal(reward, membership, now);
  const { label, tone, isDimmed } = REWARD_APPEARANCES[status];

  return (
    <Card
      variant={isDimmed ? 'muted' : 'surface'}
      onPress={() => navigation.navigate('RewardDetail', { groupId, rewardId })}
      action={
        isOffered && (
          <Button
            size="small"
            variant={hasInsufficientStars ? 'muted' : 'primary'}
            label="Redeem"
            accessibilityLabel={`Redeem ${title}`}
            disabled={!!disabledReason}
            onPress={() => onRedeem({ reward, starBalance })}
          />
        )
      }
      footer={
        hasPendingStars ? (
          <PendingStarsNotice groupId={groupId} rewardId={rewardId} />
        ) : (
          hasInsufficientStars && (
            <SavingsProgressBar key={rewardId} reward={reward} starBalance={starBalance} />
          )
        )
      }
    >
      <RewardTitleRow
        reward={reward}
        isDimmed={isDimmed}
        isPinned={isPinned}
        subtitle={
          isAvailable ? (
            <RewardPrice
              reward={reward}
              savedStars={hasInsufficientStars ? starBalance : null}
              isPinned={isPinned}
              now={now}
            />
          ) : (
            describeRewardStatus(reward, now)
          )
        }
        trailing={!isAvailable && status !== 'expired' && <Badge label={label} tone={tone} />}
      />
    </Card>
  );
});
