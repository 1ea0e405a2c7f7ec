import { findOfferError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { GuardedButton } from '../../../../components/enrollments/GuardedButton/GuardedButton';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { useIsOnline } from '../../../../hooks/common/useConnectivity';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { TaskProps } from '../TaskProps';

/** Offers the user's assigned work to the other members, or withdraws that offer. */
export function OfferButton({ task, now }: TaskProps): ReactElement | null {
  const userId = useUserId();
  const isOnline = useIsOnline();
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
      disabled={!isOnline}
      onPress={() => command.run({ groupId: task.groupId, taskId: task.id, isOffered: !isOffered })}
    />
  );
}
