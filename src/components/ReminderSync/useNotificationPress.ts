import { StackActions } from '@react-navigation/native';
import type { ReminderTarget } from '@tallystar/domain';
import { useEffect, useEffectEvent } from 'react';
import { describeError } from '../../errors/errorMessages';
import { useAppStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { rootNavigationRef } from '../../navigation/navigationRef';
import type { RootStackParams } from '../../navigation/routes';
import { selectIsMember } from '../../redux/reminders/reminderSelectors';
import { useOverlayRegistry } from '../OverlayHost/overlayContexts';
import { showToast } from '../Toast/showToast';

/** `navigate` would reuse an open screen of the same name, with the state of its other target. */
function pushScreen<Name extends keyof RootStackParams>(
  name: Name,
  params: RootStackParams[Name],
): void {
  rootNavigationRef.dispatch(StackActions.push(name, params));
}

function openTargetScreen({ groupId, targetType, targetId }: ReminderTarget): void {
  switch (targetType) {
    case 'taskDeadline':
      return pushScreen('TaskDetail', { groupId, taskId: targetId });
    case 'rewardExpiry':
      return pushScreen('RewardDetail', { groupId, rewardId: targetId });
    case 'fulfillment':
      return pushScreen('Fulfillment', { groupId });
  }
}

/** Opens the target of each pressed reminder. The navigator must be ready. */
export function useNotificationPress(): void {
  const { notificationScheduler } = useServices();
  const { dismissSheets } = useOverlayRegistry();
  const store = useAppStore();

  const handlePress = useEffectEvent((target: ReminderTarget) => {
    if (selectIsMember(store.getState(), target.groupId)) {
      dismissSheets();
      openTargetScreen(target);
    } else {
      showToast({ tone: 'info', title: describeError({ code: 'NOT_FOUND' }) });
    }
  });

  useEffect(
    () => notificationScheduler.onPress(target => handlePress(target)),
    [notificationScheduler],
  );
}
