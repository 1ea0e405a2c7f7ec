import { findGroupGoal } from '@tallystar/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatNumber, formatStars } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildActiveGroupRewardsQuery } from '../../../queries/rewardQueries';
import { Card } from '../../ui/Card/Card';
import { RewardProgressBar } from '../RewardProgressBar/RewardProgressBar';
import { GoalSummary } from './GoalSummary';

interface GroupGoalCardProps {
  groupId: string;
  style?: StyleProp<ViewStyle>;
}

/** A panel for a tinted header, with the group reward that is nearest to being funded. */
export function GroupGoalCard({ groupId, style }: GroupGoalCardProps): ReactElement | null {
  const now = useNow();
  const reward = findGroupGoal(useQuery(buildActiveGroupRewardsQuery(groupId)).documents, now);
  if (!reward) {
    return null;
  }

  const contributed = formatNumber(reward.contributedStars);
  return (
    <Card
      variant="onTint"
      accessibilityLabel={`Group goal: ${reward.title}, ${contributed} of ${formatStars(reward.cost)}`}
      style={style}
    >
      <GoalSummary
        reward={reward}
        caption={`${contributed} / ${formatNumber(reward.cost)}`}
        titleTone="onTint"
        captionTone="onTint"
      >
        <RewardProgressBar reward={reward} />
      </GoalSummary>
    </Card>
  );
}
