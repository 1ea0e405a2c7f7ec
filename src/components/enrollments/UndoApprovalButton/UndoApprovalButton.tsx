import { findBalanceError } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useMembers } from '../../../hooks/groups/useMembers';
import type { EnrollmentTarget } from '../../../hooks/ledger/enrollmentTarget';
import { useRevokeApproval } from '../../../hooks/ledger/useRevokeApproval';
import { GuardedButton } from '../GuardedButton/GuardedButton';

interface UndoApprovalButtonProps {
  target: EnrollmentTarget;
  submissionNumber: number;
  accessibilityLabel?: string;
}

export function UndoApprovalButton({
  target,
  submissionNumber,
  accessibilityLabel,
}: UndoApprovalButtonProps): ReactElement {
  const revokeApproval = useRevokeApproval(target);
  // The reply can arrive before the listener update that removes this button.
  const [revokedKey, setRevokedKey] = useState<string | null>(null);
  const approvalKey = [target.taskId, target.userId, submissionNumber].join();
  const tasker = useMembers(target.groupId).members.find(({ userId }) => userId === target.userId);
  // Checked only after INSUFFICIENT_STARS, because the balance can arrive later than the approval.
  const deductedStars = Number(revokeApproval.error?.details.deductedStars ?? 0);
  const areStarsSpent = !!tasker && findBalanceError(tasker, -deductedStars) !== null;

  async function undoApproval(): Promise<void> {
    if (await revokeApproval.run(submissionNumber)) {
      setRevokedKey(approvalKey);
    }
  }

  return (
    <GuardedButton
      label={areStarsSpent ? 'Spent' : 'Undo'}
      accessibilityLabel={accessibilityLabel}
      variant="tint"
      size="small"
      isLoading={revokeApproval.isRunning || revokedKey === approvalKey}
      disabled={areStarsSpent || !!revokeApproval.disabledReason}
      onPress={undoApproval}
    />
  );
}
