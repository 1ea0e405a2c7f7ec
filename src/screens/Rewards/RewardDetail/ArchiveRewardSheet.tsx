import { getArchiveRefund, type Reward } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { StarTransferSheet } from '../../../components/rewards/RewardSheets/StarTransferSheet';
import { formatCount } from '../../../format';
import { showToast } from '../../../toast/showToast';

interface ArchiveRewardSheetProps {
  reward: Reward;
  onClose(): void;
}

function describeArchiving(reward: Reward): string {
  if (reward.type === 'individual') {
    return 'Nobody can redeem it any more. Redemptions that are waiting are still owed.';
  }
  if (reward.fulfilledAt !== null) {
    return 'It stays under Ended as fulfilled, and no stars are returned.';
  }
  const { stars, memberCount } = getArchiveRefund(reward);
  return stars === 0
    ? 'No stars are returned or spent.'
    : `${formatCount(stars, 'star returns', 'stars return')} to ${formatCount(memberCount, 'member')}.`;
}

export function ArchiveRewardSheet({ reward, onClose }: ArchiveRewardSheetProps): ReactElement {
  // The listener can report the archived reward, which has no refund left, before the reply arrives.
  const [confirmedReward, setConfirmedReward] = useState<Reward | null>(null);
  return (
    <StarTransferSheet
      commandName="archiveReward"
      input={{ groupId: reward.groupId, rewardId: reward.id }}
      subject={reward}
      isDestructive
      title="Archive this reward?"
      message={`${describeArchiving(confirmedReward ?? reward)} This can't be undone.`}
      confirmLabel="Archive reward"
      onSuccess={() => showToast({ tone: 'success', title: 'Reward archived' })}
      onConfirm={() => setConfirmedReward(reward)}
      onClose={onClose}
    />
  );
}
