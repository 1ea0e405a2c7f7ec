import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { reconcileDevice } from '../../../redux/reminders/reconcileDevice';
import {
  selectHasExactAlarms,
  selectNotificationPermission,
} from '../../../redux/reminders/reminderDeviceSlice';
import { selectHasSchedulingFailed } from '../../../redux/reminders/reminderStatusSlice';
import { Notice } from '../../ui/Notice/Notice';
import { NotificationAccessSheet } from './NotificationAccessSheet';

/** Says why reminders are off, not set or may be late on this device, and offers the remedy. */
export function NotificationAccessNotice({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { notificationScheduler, openSystemSettings } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const hasExactAlarms = useAppSelector(selectHasExactAlarms);
  const hasSchedulingFailed = useAppSelector(selectHasSchedulingFailed);
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(reconcileDevice({ isFullRun: true })));
  const systemSettings = useAsyncAction(openSystemSettings);
  const alarmSettings = useAsyncAction(notificationScheduler.openAlarmSettings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (permission === 'granted' && hasSchedulingFailed) {
    return (
      <Notice
        tone="danger"
        icon={BellOff}
        title="Some reminders aren't set"
        text="Your device didn't accept them, so they won't ring."
        action={{ label: 'Try again', onPress: retry.run, isLoading: retry.isRunning }}
        style={style}
      />
    );
  }
  if (permission === 'granted') {
    return hasExactAlarms ? null : (
      <Notice
        icon={AlarmClock}
        title="Reminders may ring late"
        text="Allow “Alarms & reminders” to get them on the minute."
        action={{ label: 'Open settings', onPress: alarmSettings.run }}
        style={style}
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        icon={BellOff}
        title="Reminders are off"
        text="They stay saved, and will ring once you allow notifications."
        action={
          permission === 'denied'
            ? { label: 'Open settings', onPress: systemSettings.run }
            : { label: 'Turn on', onPress: () => setIsSheetVisible(true) }
        }
        style={style}
      />
      <NotificationAccessSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
