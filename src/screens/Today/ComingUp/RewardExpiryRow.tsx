import { getRemainingCost, type Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { TaskRow } from '../../../components/tasks/TaskRow/TaskRow';
import { formatNumber, joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

interface RewardExpiryRowProps {
  reward: Reward;
  groupLabel?: string;
}

export function RewardExpiryRow({ reward, groupLabel }: RewardExpiryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const shortfall =
    reward.contributedStars > 0 && `${formatNumber(getRemainingCost(reward))} to go`;
  return (
    <TaskRow
      hasChevron
      task={{ ...reward, stars: reward.cost }}
      details={joinDetails(groupLabel, shortfall, "reward's last day")}
      onPress={() =>
        navigation.navigate('RewardDetail', { groupId: reward.groupId, rewardId: reward.id })
      }
    />
  );
}
