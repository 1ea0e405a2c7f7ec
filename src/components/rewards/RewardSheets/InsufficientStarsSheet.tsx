import type { DomainError, Reward } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { PinGoalButton } from '../PinGoalButton/PinGoalButton';
import { PaymentSummary } from './PaymentSummary';

interface InsufficientStarsSheetProps {
  reward: Reward;
  starBalance: number;
  error: DomainError;
  onClose(): void;
}

export function InsufficientStarsSheet({
  reward,
  starBalance,
  error,
  onClose,
}: InsufficientStarsSheetProps): ReactElement {
  const { groupId } = reward;
  const navigation = useAppNavigation();
  const { membership } = useGroup(groupId);
  // The last button of a sheet usually dismisses it, so it must not unpin an existing goal.
  const [wasPinnedOnOpen] = useState(membership?.pinnedRewardId === reward.id);

  function openTasks(): void {
    onClose();
    navigation.popTo('GroupHome', { groupId, screen: 'Tasks' });
  }

  return (
    <BottomSheet
      isVisible
      title="Keep saving"
      onClose={onClose}
      footer={
        <>
          <Button label="Find a task" onPress={openTasks} />
          {wasPinnedOnOpen ? (
            <Button label="Not now" variant="outline" onPress={onClose} />
          ) : (
            <PinGoalButton reward={reward} />
          )}
        </>
      }
    >
      <PaymentSummary reward={reward} stars={reward.cost} starBalance={starBalance} />
      <Notice tone="warning" text={describeError(error)} />
    </BottomSheet>
  );
}
