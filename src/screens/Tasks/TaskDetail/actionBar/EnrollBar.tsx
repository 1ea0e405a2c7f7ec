import { findEnrollError, findReplacedUserId, findTaskArchivedError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { BottomActionBar } from '../../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../../components/ui/Button/Button';
import { describeError } from '../../../../errors/errorMessages';
import { formatStars } from '../../../../format';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useMembers } from '../../../../hooks/groups/useMembers';
import { useEnrollmentActions } from '../../../../hooks/outbox/useEnrollmentActions';
import type { TaskProps } from '../TaskProps';

export function EnrollBar({ task, now }: TaskProps): ReactElement | null {
  const userId = useUserId();
  const { getMember } = useMembers(task.groupId);
  const { enroll } = useEnrollmentActions(task);
  const offeringUserId = findReplacedUserId(task);
  const error = findTaskArchivedError(task) ?? findEnrollError(task, userId, now);
  if (task.assignment && (error || task.absentUserIds.includes(userId))) {
    return null;
  }

  const hint = offeringUserId
    ? `${getMember(offeringUserId).name} asks for help. Earn ${formatStars(task.stars)}.`
    : `Take a spot to earn ${formatStars(task.stars)}`;
  return (
    <BottomActionBar hint={error ? describeError(error) : hint}>
      <Button label={offeringUserId ? 'Take over' : 'Enroll'} disabled={!!error} onPress={enroll} />
    </BottomActionBar>
  );
}
