import type { ReminderTarget } from '@tallystar/domain';
import { useEffect, useEffectEvent } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { useAppStore } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { useOverlayRegistry } from '../../../hooks/ui/overlayContexts';
import { selectIsMember } from '../../../redux/reminders/reminderSelectors';
import { pushRoute, type RootRoute } from '../../../routes/pushRoute';
import { showToast } from '../../../toast/showToast';

function getTargetRoute({ groupId, targetType, targetId }: ReminderTarget): RootRoute {
  switch (targetType) {
    case 'taskDeadline':
      return { name: 'TaskDetail', params: { groupId, taskId: targetId } };
    case 'rewardExpiry':
      return { name: 'RewardDetail', params: { groupId, rewardId: targetId } };
    case 'fulfillment':
      return { name: 'Fulfillment', params: { groupId } };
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
      pushRoute(getTargetRoute(target));
    } else {
      showToast({ tone: 'info', title: describeError({ code: 'NOT_FOUND' }) });
    }
  });

  useEffect(
    () => notificationScheduler.onPress(target => handlePress(target)),
    [notificationScheduler],
  );
}
