import type { ReactElement } from 'react';
import { RedemptionCard } from '../../../components/rewards/RedemptionCard/RedemptionCard';
import { NonShrinkingView } from '../../../components/ui/NonShrinkingView/NonShrinkingView';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatStars } from '../../../format';
import { useDocument } from '../../../hooks/data/useDocument';
import { PendingRedemptionCard, type PendingRedemptionCardProps } from './PendingRedemptionCard';

interface QueuedRedemptionCardProps extends PendingRedemptionCardProps {
  isPending: boolean;
}

/** Once settled, it shows the outcome and keeps its height, so that the next card does not move up. */
export function QueuedRedemptionCard({
  isPending,
  onSelect,
  ...cardProps
}: QueuedRedemptionCardProps): ReactElement {
  const { id, groupId, stars } = cardProps.redemption;
  const { document } = useDocument('redemptions', isPending ? null : id, groupId);
  const redemption = document ?? cardProps.redemption;
  const outcomeNotices = {
    redeemed: null,
    fulfilled: <Notice tone="success" text="Handed over" />,
    cancelled: <Notice tone="neutral" text={`${formatStars(stars)} went back`} />,
  };

  return (
    <NonShrinkingView>
      {isPending ? (
        <PendingRedemptionCard {...cardProps} onSelect={onSelect} />
      ) : (
        <RedemptionCard
          {...cardProps}
          redemption={redemption}
          footer={outcomeNotices[redemption.state]}
        />
      )}
    </NonShrinkingView>
  );
}
