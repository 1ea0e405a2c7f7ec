import { sortShares, type Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { SegmentedProgressBar } from '../../ui/SegmentedProgressBar/SegmentedProgressBar';

interface RewardProgressBarProps {
  reward: Reward;
  /** The amount that the user is about to contribute. */
  previewStars?: number;
  isOnTint?: boolean;
  isDimmed?: boolean;
}

/** A group reward's progress, with a segment in each contributor's color. */
export function RewardProgressBar({
  reward,
  previewStars = 0,
  ...barProps
}: RewardProgressBarProps): ReactElement {
  const { getMember } = useMembers(reward.groupId);
  const myUserId = useUserId();
  return (
    <SegmentedProgressBar
      {...barProps}
      label={`Stars contributed to ${reward.title}`}
      total={reward.cost}
      segments={sortShares(reward.shares).map(({ userId, stars }) => ({
        id: userId,
        value: stars,
        colorIndex: getMember(userId).colorIndex,
      }))}
      preview={{ value: previewStars, colorIndex: getMember(myUserId).colorIndex }}
    />
  );
}
