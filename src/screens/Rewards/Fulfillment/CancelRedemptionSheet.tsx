import {
  MAX_FULFILLMENT_NOTE_LENGTH,
  settlementNoteSchema,
  type Redemption,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { StarTransferSheet } from '../../../components/rewards/RewardSheets/StarTransferSheet';
import { TextField } from '../../../components/ui/TextField/TextField';
import { formatCount, formatStars } from '../../../format';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { showToast } from '../../../toast/showToast';
import { useSettlementConflict } from './useSettlementConflict';

interface CancelRedemptionSheetProps {
  redemption: Redemption;
  getMember: MembersState['getMember'];
  onClose(): void;
}

export function CancelRedemptionSheet({
  redemption,
  getMember,
  onClose,
}: CancelRedemptionSheetProps): ReactElement {
  const { id: redemptionId, groupId, userId, title, stars, shares } = redemption;
  const [reason, setReason] = useState('');
  const reasonError = settlementNoteSchema.safeParse(reason).error?.issues[0]?.message;
  const conflictMessage = useSettlementConflict(redemption);
  const refund = formatCount(stars, 'star returns', 'stars return');
  const consequence =
    userId === null
      ? `${refund} to ${formatCount(shares.length, 'member')}, and “${title}” is archived.`
      : `${refund} to ${getMember(userId).name}, who won't get “${title}”.`;

  return (
    <StarTransferSheet
      commandName="cancelRedemption"
      input={{ groupId, redemptionId, reason: reason.trim() || null }}
      subject={redemption}
      isDestructive
      blockingReason={conflictMessage}
      title="Cancel this redemption?"
      message={`${consequence} This can't be undone.`}
      confirmLabel="Cancel and refund"
      isInputInvalid={!!reasonError}
      onSuccess={() => showToast({ tone: 'success', title: `${formatStars(stars)} refunded` })}
      onClose={onClose}
    >
      <TextField
        label="Reason (optional)"
        value={reason}
        onChangeText={setReason}
        error={reasonError}
        characterLimit={MAX_FULFILLMENT_NOTE_LENGTH}
        multiline
      />
    </StarTransferSheet>
  );
}
