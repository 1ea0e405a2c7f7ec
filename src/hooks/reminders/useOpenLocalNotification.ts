import { StackActions } from '@react-navigation/native';
import { describeError } from '../../errors/errorMessages';
import { enqueueEntry } from '../../redux/outbox/enqueueEntry';
import { selectGroupIds } from '../../redux/reminders/targetSelectors';
import { selectUserId } from '../../redux/session/sessionSlice';
import { rootNavigationRef } from '../../routes/navigationRef';
import { pushRoute } from '../../routes/pushRoute';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { LocalNotification } from '../../services/notifications/NotificationScheduler';
import { showToast } from '../../toast/showToast';
import { useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import { useOverlayRegistry } from '../ui/overlayContexts';

/** Opens a pressed notification, unless it is another account's. The navigator must be ready. */
export function useOpenLocalNotification(): (notification: LocalNotification) => void {
  const { errorReporter } = useServices();
  const { dismissSheets } = useOverlayRegistry();
  const { dispatch, getState } = useAppStore();

  return ({ userId, route, activity }) => {
    if (userId !== selectUserId(getState())) {
      return;
    }
    if (activity) {
      void reportFailures(errorReporter, 'markNotificationRead', [
        dispatch(enqueueEntry({ type: 'notificationsRead', notifications: [activity] })),
      ]);
    }
    const groupId = route.params && 'groupId' in route.params ? route.params.groupId : undefined;
    if (groupId && !selectGroupIds(getState()).includes(groupId)) {
      showToast({ tone: 'info', title: describeError({ code: 'NOT_FOUND' }) });
      return;
    }
    dismissSheets();
    if (route.name === 'MainTabs') {
      rootNavigationRef.dispatch(StackActions.popTo(route.name, route.params));
    } else {
      pushRoute(route);
    }
  };
}
