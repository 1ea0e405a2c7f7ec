import type { SubmittedEnrollment } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { GuardedButton } from '../../../components/enrollments/GuardedButton/GuardedButton';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { formatCount, formatNumber, formatStars } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useBatchApproval, type BatchApprovalProps } from './useBatchApproval';

interface ApproveAllBarProps extends BatchApprovalProps {
  /** Whether the queue may have submissions that are not loaded. */
  hasMore: boolean;
}

function formatTotalStars(enrollments: SubmittedEnrollment[]): string {
  return formatStars(enrollments.reduce((sum, { submission }) => sum + submission.stars, 0));
}

export function ApproveAllBar({ hasMore, ...props }: ApproveAllBarProps): ReactElement {
  const { enrollments } = props;
  const navigation = useAppNavigation();
  // A copy, so that a submission that arrives behind the sheet is not approved unseen.
  const [selection, setSelection] = useState<SubmittedEnrollment[] | null>(null);
  const approval = useBatchApproval({ ...props, enrollments: selection ?? enrollments });
  const actionLabel = hasMore || enrollments.length === 1 ? 'Approve' : 'Approve all';

  function confirmApproval(): void {
    setSelection(null);
    void approval.run();
  }

  return (
    <BottomActionBar hint={enrollments.length > 0 ? approval.disabledReason : null}>
      {enrollments.length > 0 ? (
        <Button
          label={`${actionLabel} ${formatNumber(enrollments.length)} · ${formatTotalStars(enrollments)}`}
          isLoading={approval.isRunning}
          disabled={!!approval.disabledReason}
          onPress={() => setSelection(enrollments)}
        />
      ) : (
        <GuardedButton label="All caught up · Go back" variant="tint" onPress={navigation.goBack} />
      )}
      {selection && (
        <ConfirmSheet
          isVisible
          title={`Approve ${formatCount(selection.length, 'task')}?`}
          message={`This pays ${formatTotalStars(selection)}. You can undo an approval until its stars are spent.`}
          confirmLabel="Approve"
          isConfirmDisabled={!!approval.disabledReason}
          error={approval.disabledReason}
          onConfirm={confirmApproval}
          onClose={() => setSelection(null)}
        />
      )}
    </BottomActionBar>
  );
}
