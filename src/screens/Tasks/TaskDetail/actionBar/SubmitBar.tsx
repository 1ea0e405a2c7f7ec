import {
  findSubmitError,
  findWithdrawError,
  getEnrolleeState,
  hasDeadlinePassed,
} from '@tallystar/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { BottomActionBar } from '../../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../../components/ui/Button/Button';
import { ButtonRow } from '../../../../components/ui/ButtonRow/ButtonRow';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet/ConfirmSheet';
import { describeError } from '../../../../errors/errorMessages';
import { formatCount, formatStars } from '../../../../format';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useMyProgress } from '../../../../hooks/enrollments/useMyProgress';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useEnrollmentActions } from '../../../../hooks/outbox/useEnrollmentActions';
import { useHaptics } from '../../../../hooks/tasks/useHaptics';
import { getEntryPhoto, isEntryPending } from '../../../../redux/outbox/outboxEntry';
import { describeVacatedCapacity } from '../menu/statusConsequences';
import type { TaskProps } from '../TaskProps';

export function SubmitBar({ task, now }: TaskProps): ReactElement {
  const userId = useUserId();
  const playFeedback = useHaptics();
  const { membership } = useGroup(task.groupId);
  const { submit, leave } = useEnrollmentActions(task);
  const { getProgress, getQueuedWrites } = useMyProgress(task.groupId, task);
  const [isLeaving, setIsLeaving] = useState(false);
  const writes = getQueuedWrites(task.id);
  const canLeave = !task.assignment && membership && !findWithdrawError(task, userId, membership);

  function getDisabledReason(): string | undefined {
    const error = findSubmitError(task, userId, getProgress(task.id), now);
    if (error) {
      return describeError(error);
    }
    return writes.some(({ status }) => status === 'failed')
      ? 'Retry or discard what failed, then submit'
      : undefined;
  }

  function getReadyHint(): string {
    const uploads = writes.filter(write => isEntryPending(write) && getEntryPhoto(write.content));
    if (uploads.length > 0) {
      return `It will be sent after uploading ${formatCount(uploads.length, 'photo')}`;
    }
    if (getEnrolleeState(task, userId) === 'missed') {
      return 'You missed this one. You can still submit it for approval.';
    }
    return hasDeadlinePassed(task, now)
      ? 'You can still submit. It will be marked Late.'
      : `Finished? Submit to earn ${formatStars(task.stars)}`;
  }

  function submitWork(): void {
    playFeedback('success');
    void submit();
  }

  const disabledReason = getDisabledReason();
  return (
    <BottomActionBar hint={disabledReason ?? getReadyHint()}>
      <ButtonRow isLastWide>
        {canLeave && <Button label="Leave" variant="tint" onPress={() => setIsLeaving(true)} />}
        <Button label="Submit" icon={Check} disabled={!!disabledReason} onPress={submitWork} />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isLeaving}
        title="Leave this task?"
        message={`Your ticks and photos will be cleared. ${describeVacatedCapacity(task)}`}
        confirmLabel="Leave"
        isDestructive
        onConfirm={leave}
        onClose={() => setIsLeaving(false)}
      />
    </BottomActionBar>
  );
}
