import { findPinRewardError, type Reward } from '@tallystar/domain';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useNow } from '../../../hooks/common/useNow';
import { useGroup } from '../../../hooks/groups/useGroup';
import { Button } from '../../ui/Button/Button';

/** Pins `reward` as the user's goal, or unpins it. Absent for a reward that cannot be a goal. */
export function PinGoalButton({ reward }: { reward: Reward }): ReactElement | null {
  const { id, groupId } = reward;
  const now = useNow();
  const { membership } = useGroup(groupId);
  const command = useCommand('setPinnedReward');
  if (!membership || findPinRewardError(reward, membership.userId, now)) {
    return null;
  }

  const isPinned = membership.pinnedRewardId === id;
  return (
    <Button
      variant="outline"
      icon={isPinned ? PinOff : Pin}
      label={isPinned ? 'Unpin my goal' : 'Make it my goal'}
      isLoading={command.isRunning}
      onPress={() => command.run({ groupId, rewardId: isPinned ? null : id })}
    />
  );
}
