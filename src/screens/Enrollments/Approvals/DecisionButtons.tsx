import type { SubmittedEnrollment } from '@tallystar/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';

export interface DecisionHandlers {
  onApproved(enrollments: SubmittedEnrollment[]): void;
  onReject(enrollment: SubmittedEnrollment): void;
}

interface DecisionButtonsProps extends DecisionHandlers {
  enrollment: SubmittedEnrollment;
  /** Names the task and the tasker for screen readers. */
  subject: string;
}

export function DecisionButtons({
  enrollment,
  subject,
  onApproved,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const { id, groupId, taskId, userId, submissionNumber, submission } = enrollment;
  const approval = useStarCommand('approveEnrollment', {
    subjectId: id,
    title: submission.taskTitle,
  });

  async function approveSubmission(): Promise<void> {
    const outcome = await approval.run({ groupId, taskId, userId, submissionNumber });
    if (outcome.status === 'succeeded') {
      onApproved([enrollment]);
    }
  }

  return (
    <>
      <IconButton
        icon={X}
        label={`Reject ${subject}`}
        variant="subtle"
        iconTone="danger"
        disabled={approval.isRunning || !!approval.disabledReason}
        onPress={() => onReject(enrollment)}
      />
      <IconButton
        icon={Check}
        label={`Approve ${subject}`}
        variant="primary"
        isLoading={approval.isRunning}
        disabled={!!approval.disabledReason}
        onPress={approveSubmission}
      />
    </>
  );
}
