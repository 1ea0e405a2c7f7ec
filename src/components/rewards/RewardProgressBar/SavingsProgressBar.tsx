import type { Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { StarProgressBar } from '../../ui/SegmentedProgressBar/StarProgressBar';

interface SavingsProgressBarProps {
  reward: Reward;
  starBalance: number;
  isOnTint?: boolean;
}

/** How much of an individual reward's cost a balance covers. */
export function SavingsProgressBar({
  reward,
  starBalance,
  isOnTint,
}: SavingsProgressBarProps): ReactElement {
  return (
    <StarProgressBar
      label={`Stars saved for ${reward.title}`}
      value={starBalance}
      total={reward.cost}
      isOnTint={isOnTint}
    />
  );
}
