import { useState, type ReactElement } from 'react';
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

  async function undoApproval(): Promise<void> {
    if (await revokeApproval.run(submissionNumber)) {
      setRevokedKey(approvalKey);
    }
  }

  return (
    <GuardedButton
      label="Undo"
      accessibilityLabel={accessibilityLabel}
      variant="tint"
      size="small"
      isLoading={revokeApproval.isRunning || revokedKey === approvalKey}
      disabled={!!revokeApproval.disabledReason}
      onPress={undoApproval}
    />
  );
}
