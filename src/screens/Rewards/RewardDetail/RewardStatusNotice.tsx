import type { Reward, RewardStatus } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { REWARD_APPEARANCES } from '../../../components/rewards/RewardStatusBadge/rewardAppearances';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatStars } from '../../../format';
import { REFUND_CAUSE_LABELS } from '../../../format/formatRewards';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useDocument } from '../../../hooks/data/useDocument';
import { useGroup } from '../../../hooks/groups/useGroup';

interface RewardStatusNoticeProps {
  reward: Reward;
  status: Exclude<RewardStatus, 'available'>;
}

function describeStatusReason(
  { reward, status }: RewardStatusNoticeProps,
  note?: string | null,
): string {
  const { contributedStars, refundCause } = reward;
  switch (status) {
    case 'soldOut':
      return 'There are none left for now. An admin can add more.';
    case 'funded':
      return 'You did it together! Now an admin makes it happen.';
    case 'fulfilled':
      return note ? `“${note}”` : 'You saved up for this together, and it happened.';
    case 'expired':
      return 'The time for this reward ran out.';
    case 'refundPending':
      return 'It expired before it was funded. Everyone gets their stars back within an hour.';
    case 'refunded':
    case 'archived':
      return refundCause
        ? `${formatStars(contributedStars)} went back because ${REFUND_CAUSE_LABELS[refundCause]}${note ? `: “${note}”` : '.'}`
        : 'An admin took this reward off the list.';
  }
}

/** Why a reward accepts no stars, and what happens next. */
export function RewardStatusNotice({ reward, status }: RewardStatusNoticeProps): ReactElement {
  const { groupId, redemptionId } = reward;
  const navigation = useAppNavigation();
  const { isAdmin } = useGroup(groupId);
  const redemption = useDocument('redemptions', redemptionId, groupId).document;
  const { label, tone, icon } = REWARD_APPEARANCES[status];
  const openFulfillment = (): void =>
    navigation.navigate('Fulfillment', { groupId }, { pop: true });
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={label}
      text={describeStatusReason({ reward, status }, redemption?.note)}
      action={
        isAdmin && status === 'funded'
          ? { label: 'Open Fulfillment', onPress: openFulfillment }
          : undefined
      }
    />
  );
}
