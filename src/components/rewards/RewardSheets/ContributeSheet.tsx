import { getRewardTerms, type DomainError } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { formatStars } from '../../../format';
import type { ContributionDraft } from '../../../hooks/rewards/useContributionField';
import { showToast } from '../../../toast/showToast';
import { PaymentSummary } from './PaymentSummary';
import { StarTransferSheet } from './StarTransferSheet';

/** The values on screen when Contribute was tapped. */
interface ContributeSheetProps extends ContributionDraft {
  onClose(): void;
}

const REFUND_NOTICE =
  "Contributions can't be withdrawn. Your stars come back only if this reward expires or is called off.";

/** States when a contribution is refunded, and sends it. */
export function ContributeSheet({
  reward,
  stars: typedStars,
  starBalance,
  onSent,
  onClose,
}: ContributeSheetProps): ReactElement {
  const [stars, setStars] = useState(typedStars);
  const [isFundedByOthers, setIsFundedByOthers] = useState(false);

  function offerRemainingCost({ code, details }: DomainError): void {
    if (code !== 'EXCEEDS_REMAINING_COST') {
      return;
    }
    if (details.remainingCost === 0) {
      setIsFundedByOthers(true);
    } else {
      setStars(Number(details.remainingCost));
    }
  }

  return (
    <StarTransferSheet
      commandName="contributeStars"
      input={{
        groupId: reward.groupId,
        rewardId: reward.id,
        stars,
        expectedTerms: getRewardTerms(reward),
      }}
      subject={reward}
      title={`Chip in ${formatStars(stars)}?`}
      message={
        stars === typedStars
          ? REFUND_NOTICE
          : `Someone else chipped in first, so nothing was taken. ${REFUND_NOTICE}`
      }
      confirmLabel={`Contribute ${formatStars(stars)}`}
      onSuccess={() =>
        showToast({ tone: 'success', title: `You chipped in ${formatStars(stars)}` })
      }
      blockingReason={
        isFundedByOthers
          ? `Someone else just finished it. You keep your ${formatStars(stars)}.`
          : null
      }
      onSent={onSent}
      onError={offerRemainingCost}
      onClose={onClose}
    >
      <PaymentSummary reward={reward} stars={stars} starBalance={starBalance} />
    </StarTransferSheet>
  );
}
