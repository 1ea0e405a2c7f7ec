import type { SubmittedEnrollment } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { formatStars } from '../../../format';
import { useStarTransfer } from '../../../hooks/actions/useStarTransfer';
import { showToast } from '../../../toast/showToast';

interface DecisionButtonsProps {
  enrollment: SubmittedEnrollment;
  taskerName: string;
  /** Why this admin may not decide this submission. */
  forbiddenReason: string | undefined;
  onReject(): void;
}

export function DecisionButtons({
  enrollment,
  taskerName,
  forbiddenReason,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const { id, groupId, taskId, userId, submissionNumber, submission } = enrollment;
  const approval = useStarTransfer('approveEnrollment', {
    subjectId: id,
    title: submission.taskTitle,
  });
  // The reply can arrive before the listener removes the card.
  const [isApproved, setIsApproved] = useState(false);
  const isBusy = approval.isRunning || isApproved;
  const disabledReason = forbiddenReason ?? approval.disabledReason;
  const stars = formatStars(submission.stars);

  async function approveSubmission(): Promise<void> {
    const outcome = await approval.run({ groupId, taskId, userId, submissionNumber });
    if (outcome.status === 'succeeded') {
      setIsApproved(true);
      showToast({
        tone: 'success',
        title: `${taskerName} earned ${stars}`,
        message: submission.taskTitle,
      });
    }
  }

  return (
    <>
      <ButtonRow isLastWide>
        <Button
          label="Reject"
          variant="dangerOutline"
          disabled={isBusy || !!disabledReason}
          onPress={onReject}
        />
        <Button
          label={`Approve · ${stars}`}
          isLoading={isBusy}
          disabled={!!disabledReason}
          onPress={approveSubmission}
        />
      </ButtonRow>
      {!!disabledReason && (
        <AppText variant="caption" tone="secondary" isCentered>
          {disabledReason}
        </AppText>
      )}
    </>
  );
}
