import type { Redemption } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { StarTransferSheet } from '../../../components/rewards/RewardSheets/StarTransferSheet';
import { formatCount, formatStars } from '../../../format';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useSettlementConflict } from './useSettlementConflict';

interface CancelRedemptionSheetProps {
  redemption: Redemption;
  onClose(): void;
}

export function CancelRedemptionSheet({
  redemption,
  onClose,
}: CancelRedemptionSheetProps): ReactElement {
  const { id: redemptionId, groupId, userId, title, stars, shares } = redemption;
  const { getMember } = useMembers(groupId);
  const conflictMessage = useSettlementConflict(redemption);
  const refund = formatCount(stars, 'star returns', 'stars return');
  const consequence =
    userId === null
      ? `${refund} to ${formatCount(shares.length, 'member')}, and “${title}” is archived.`
      : `${refund} to ${getMember(userId).name}, who won't get “${title}”.`;

  return (
    <StarTransferSheet
      commandName="cancelRedemption"
      input={{ groupId, redemptionId }}
      subject={redemption}
      isDestructive
      blockingReason={conflictMessage}
      title="Cancel this redemption?"
      message={`${consequence} This can't be undone.`}
      confirmLabel="Cancel and refund"
      successToast={{ title: `${formatStars(stars)} refunded` }}
      onClose={onClose}
    />
  );
}
