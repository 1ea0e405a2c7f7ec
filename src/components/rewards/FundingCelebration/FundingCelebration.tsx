import { useIsFocused } from '@react-navigation/native';
import { findNewlyFundedReward, type Reward } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Celebration } from '../../ui/Celebration/Celebration';

/** Celebrates when one of `rewards` becomes funded while its screen is in front, whoever paid. */
export function FundingCelebration({ rewards }: { rewards: Reward[] }): ReactElement | null {
  const isFocused = useIsFocused();
  const [previousRewards, setPreviousRewards] = useState(rewards);
  const [celebratedReward, setCelebratedReward] = useState<Reward | null>(null);

  if (rewards !== previousRewards) {
    setPreviousRewards(rewards);
    const fundedReward = findNewlyFundedReward(previousRewards, rewards);
    if (fundedReward && isFocused) {
      setCelebratedReward(fundedReward);
    }
  }

  return (
    celebratedReward && (
      <Celebration
        key={celebratedReward.id}
        emoji={celebratedReward.emoji}
        title="Fully funded!"
        message={`“${celebratedReward.title}” is on.`}
        onFinish={() => setCelebratedReward(null)}
      />
    )
  );
}
