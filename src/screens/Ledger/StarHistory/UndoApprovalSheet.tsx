import {
  findRevokeError,
  isRevocableByTasker,
  type Approval,
  type LedgerEntry,
  type Membership,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { describeError } from '../../../errors/errorMessages';
import { formatStars } from '../../../format';
import { useDocument } from '../../../hooks/data/useDocument';
import { useRevokeApproval } from '../../../hooks/ledger/useRevokeApproval';

interface UndoApprovalSheetProps {
  entry: LedgerEntry;
  approval: Approval;
  tasker: Membership;
  actor: Membership;
  now: number;
  onClose(): void;
}

export function UndoApprovalSheet({
  entry,
  approval,
  tasker,
  actor,
  now,
  onClose,
}: UndoApprovalSheetProps): ReactElement {
  const { groupId, subjectId: taskId, userId, title } = entry;
  const { document: task } = useDocument('tasks', taskId, groupId);
  const revokeApproval = useRevokeApproval({ groupId, taskId, userId, title });
  // The listener can report this sheet's own undo before its reply arrives.
  const error =
    task &&
    !revokeApproval.isRunning &&
    findRevokeError(task, approval.submissionNumber, tasker, actor, now);
  const disabledReason = error ? describeError(error) : revokeApproval.disabledReason;
  const isOwnRevocation = actor.userId === userId && isRevocableByTasker(approval, now);
  const consequence = isOwnRevocation ? 'It goes back on your list.' : 'It can be approved again.';

  async function confirmUndo(): Promise<void> {
    await revokeApproval.run(approval.submissionNumber);
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      title="Undo this approval?"
      message={`This takes back ${formatStars(approval.stars)} for “${title}”. ${consequence}`}
      confirmLabel="Undo"
      isLoading={revokeApproval.isRunning}
      isConfirmDisabled={!!disabledReason}
      error={disabledReason}
      onConfirm={confirmUndo}
      onClose={onClose}
    />
  );
}
