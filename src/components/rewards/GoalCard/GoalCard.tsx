import { getGoalShortfall, isGoal, type Membership, type Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatNumber } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useDocument } from '../../../hooks/data/useDocument';
import { Card } from '../../ui/Card/Card';
import { RewardProgressBar } from '../RewardProgressBar/RewardProgressBar';
import { SavingsProgressBar } from '../RewardProgressBar/SavingsProgressBar';
import { GoalSummary } from './GoalSummary';

interface GoalCardProps {
  membership: Membership;
  onPress?(reward: Reward): void;
}

function describeShortfall({ stock }: Reward, shortfall: number): string {
  if (stock === 0) {
    return 'Sold out';
  }
  return shortfall > 0 ? `${formatNumber(shortfall)} to go` : 'Ready!';
}

/** The progress toward the reward that `membership` has pinned, if there is one. */
export function GoalCard({ membership, onPress }: GoalCardProps): ReactElement | null {
  const { groupId, pinnedRewardId = null, starBalance } = membership;
  const now = useNow();
  const reward = useDocument('rewards', pinnedRewardId, groupId).document;
  if (!reward || !isGoal(reward, membership, now)) {
    return null;
  }

  const shortfall = getGoalShortfall(reward, starBalance);
  const caption = describeShortfall(reward, shortfall);
  return (
    <Card
      accessibilityLabel={`Goal: ${reward.title}, ${caption}`}
      onPress={onPress && (() => onPress(reward))}
    >
      <GoalSummary reward={reward} caption={caption} captionTone="secondary">
        {reward.type === 'group' ? (
          <RewardProgressBar reward={reward} />
        ) : (
          <SavingsProgressBar reward={reward} starBalance={starBalance} />
        )}
      </GoalSummary>
    </Card>
  );
}
