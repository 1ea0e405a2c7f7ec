import { findSubmitError, hasDeadlinePassed } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { BottomActionBar } from '../../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../../components/ui/Button/Button';
import { ButtonRow } from '../../../../components/ui/ButtonRow/ButtonRow';
import { describeError } from '../../../../errors/errorMessages';
import { formatCount, formatStars } from '../../../../format';
import { useIsOnline } from '../../../../hooks/common/useConnectivity';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { ProgressWrite } from '../../../../hooks/enrollments/progressWrites';
import { useMyProgress } from '../../../../hooks/enrollments/useMyProgress';
import { getWritePhoto } from '../../../../redux/writeQueue/queuedWrite';
import type { TaskProps } from '../TaskProps';
import { WithdrawSheet } from '../WithdrawSheet';
import { useEnrollmentCommand } from './useEnrollmentCommand';

/** The server freezes only what it has received, so Submit waits for every queued write. */
function describeUnsentWrites(writes: ProgressWrite[]): string | undefined {
  const unsentWrites = writes.filter(({ status }) => status !== 'sent');
  if (unsentWrites.some(({ status }) => status === 'failed')) {
    return 'Retry or discard what failed, then submit';
  }
  const photoCount = unsentWrites.filter(({ content }) => getWritePhoto(content)).length;
  if (photoCount > 0) {
    return `Waiting for ${formatCount(photoCount, 'photo')} to upload…`;
  }
  return unsentWrites.length > 0 ? 'Saving your changes…' : undefined;
}

export function SubmitBar({ task, now }: TaskProps): ReactElement {
  const buttonProps = useEnrollmentCommand('submitEnrollment', task);
  const isOnline = useIsOnline();
  const userId = useUserId();
  const { status, getProgress, getQueuedWrites } = useMyProgress(task.groupId);
  const [isLeaving, setIsLeaving] = useState(false);

  function getDisabledReason(): string | undefined {
    if (!isOnline) {
      return "You're offline. Reconnect to submit or leave.";
    }
    if (status !== 'ready') {
      return "Your checklist hasn't loaded yet";
    }
    const error = findSubmitError(task, userId, getProgress(task.id));
    return error ? describeError(error) : describeUnsentWrites(getQueuedWrites(task.id));
  }

  const disabledReason = getDisabledReason();
  const readyHint = hasDeadlinePassed(task, now)
    ? 'You can still submit. It will be marked Late.'
    : `Finished? Submit to earn ${formatStars(task.stars)}`;

  return (
    <BottomActionBar hint={disabledReason ?? readyHint}>
      <ButtonRow isLastWide>
        <Button
          label="Leave"
          variant="tint"
          disabled={!isOnline || buttonProps.isLoading}
          onPress={() => setIsLeaving(true)}
        />
        <Button {...buttonProps} label="Submit" disabled={!!disabledReason} />
      </ButtonRow>
      {isLeaving && (
        <WithdrawSheet task={task} enrolleeId={userId} onClose={() => setIsLeaving(false)} />
      )}
    </BottomActionBar>
  );
}
