import type { Reward } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Celebration } from '../../ui/Celebration/Celebration';
import { RedeemSheet, type RedemptionDraft } from './RedeemSheet';

interface RedeemFlow {
  openRedeemSheet(draft: RedemptionDraft): void;
  /** The sheet and the celebration that follows it. Render it once per screen. */
  redeemOverlays: ReactElement;
}

export function useRedeemFlow(): RedeemFlow {
  const [draft, setDraft] = useState<RedemptionDraft | null>(null);
  const [redeemedReward, setRedeemedReward] = useState<Reward | null>(null);
  return {
    openRedeemSheet: setDraft,
    redeemOverlays: (
      <>
        {draft && (
          <RedeemSheet
            {...draft}
            onRedeemed={() => setRedeemedReward(draft.reward)}
            onClose={() => setDraft(null)}
          />
        )}
        {redeemedReward && (
          <Celebration
            key={redeemedReward.id}
            emoji={redeemedReward.emoji}
            title="It's yours!"
            message={`You redeemed “${redeemedReward.title}”. Follow it in My redemptions.`}
            onFinish={() => setRedeemedReward(null)}
          />
        )}
      </>
    ),
  };
}
