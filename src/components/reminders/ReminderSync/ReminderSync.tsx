import isDeepEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useReminders } from '../../../hooks/reminders/useReminders';
import { useTargetListeners } from '../../../hooks/reminders/useTargetListeners';
import { reconcileDevice } from '../../../redux/reminders/reconcileDevice';
import { selectNotificationPermission } from '../../../redux/reminders/reminderDeviceSlice';
import {
  selectAreRemindersLive,
  selectMyCalendarLinks,
  selectTargetSnapshot,
} from '../../../redux/reminders/reminderSelectors';
import { useNotificationPress } from './useNotificationPress';

/** Listens to the user's targets in every group, and reconciles on launch, foreground and change. */
export function ReminderSync(): null {
  const dispatch = useAppDispatch();
  const { entries } = useReminders();
  const areRemindersLive = useAppSelector(selectAreRemindersLive);
  const links = useAppSelector(selectMyCalendarLinks);
  const linkedSnapshots = useAppSelector(
    state => links.map(({ target }) => selectTargetSnapshot(state, target)),
    isDeepEqual,
  );
  const permission = useAppSelector(selectNotificationPermission);
  const isOnline = useIsOnline();

  useTargetListeners(links.map(({ target }) => target));
  useNotificationPress();

  useEffect(() => {
    void dispatch(reconcileDevice({ isFullRun: true }));
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void dispatch(reconcileDevice({ isFullRun: true }));
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  // The reconciler reads these values from the store; here they only trigger it.
  useEffect(() => {
    void dispatch(reconcileDevice());
  }, [dispatch, entries, areRemindersLive, linkedSnapshots, permission, isOnline]);

  return null;
}
