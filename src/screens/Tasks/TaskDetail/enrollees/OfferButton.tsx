import { findOfferError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { GuardedButton } from '../../../../components/enrollments/GuardedButton/GuardedButton';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { TaskProps } from '../TaskProps';

/** Offers the user's assigned work to the other members, or withdraws that offer. */
export function OfferButton({ task, now }: TaskProps): ReactElement | null {
  const userId = useUserId();
  const command = useCommand('setEnrollmentOffer');
  const isOffered = task.offeredUserIds.includes(userId);
  if (findOfferError(task, userId, now)) {
    return null;
  }
  return (
    <GuardedButton
      variant="text"
      label={isOffered ? 'Keep it' : 'Ask someone else'}
      isLoading={command.isRunning}
      onPress={() => command.run({ groupId: task.groupId, taskId: task.id, isOffered: !isOffered })}
    />
  );
}
