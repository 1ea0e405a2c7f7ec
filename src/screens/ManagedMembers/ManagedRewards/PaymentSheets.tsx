import {
  getRewardTerms,
  type ContributeStarsInput,
  type Membership,
  type Reward,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { PaymentSummary } from '../../../components/rewards/RewardSheets/PaymentSummary';
import { StarTransferSheet } from '../../../components/rewards/RewardSheets/StarTransferSheet';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatStars } from '../../../format';
import { useContributionField } from '../../../hooks/rewards/useContributionField';
import { showToast } from '../../../toast/showToast';

/** The values on screen when the sheet was opened. */
export interface PaymentDraft {
  reward: Reward;
  member: Membership;
}

interface PaymentSheetProps extends PaymentDraft {
  onClose(): void;
}

function buildPaymentInput(
  reward: Reward,
  member: Membership,
): Omit<ContributeStarsInput, 'stars'> {
  return {
    groupId: reward.groupId,
    rewardId: reward.id,
    expectedTerms: getRewardTerms(reward),
    managedUserId: member.userId,
  };
}

export function ManagedRedeemSheet({ reward, member, onClose }: PaymentSheetProps): ReactElement {
  const { displayName, starBalance } = member;
  return (
    <StarTransferSheet
      commandName="redeemReward"
      input={{ ...buildPaymentInput(reward, member), expectedCost: reward.cost }}
      subject={reward}
      title={`Redeem for ${displayName}?`}
      message={`${displayName} pays now. It waits in Fulfillment until you hand it over.`}
      confirmLabel={`Redeem for ${formatStars(reward.cost)}`}
      onSuccess={() => showToast({ tone: 'success', title: `Redeemed for ${displayName}` })}
      onClose={onClose}
    >
      <PaymentSummary
        reward={reward}
        stars={reward.cost}
        starBalance={starBalance}
        payerName={displayName}
      />
    </StarTransferSheet>
  );
}

export function ManagedContributeSheet({
  reward,
  member,
  onClose,
}: PaymentSheetProps): ReactElement {
  const { displayName, starBalance } = member;
  const { text, setText, maxStars, isDisabled, message, draft } = useContributionField(
    reward,
    starBalance,
  );
  const stars = draft?.stars ?? 0;
  return (
    <StarTransferSheet
      commandName="contributeStars"
      input={{ ...buildPaymentInput(reward, member), stars }}
      subject={reward}
      title={`Chip in for ${displayName}?`}
      message="The stars come back only if this reward expires or is called off."
      confirmLabel={draft ? `Contribute ${formatStars(stars)}` : 'Contribute'}
      isInputInvalid={!draft}
      onSuccess={() =>
        showToast({ tone: 'success', title: `${displayName} chipped in ${formatStars(stars)}` })
      }
      onClose={onClose}
    >
      <NumberStepper
        variant="large"
        label="Stars"
        leading={<StarIcon />}
        value={text}
        onChange={setText}
        min={1}
        max={maxStars}
        error={draft || isDisabled ? undefined : message?.text}
      />
      <PaymentSummary
        reward={reward}
        stars={stars}
        starBalance={starBalance}
        payerName={displayName}
      />
    </StarTransferSheet>
  );
}
