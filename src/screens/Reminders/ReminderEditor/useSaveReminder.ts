import {
  findReminderError,
  listTargetReminderTimes,
  throwIfError,
  type Reminder,
  type TargetDocument,
} from '@tallystar/domain';
import { formatDayAndTime } from '../../../format';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppStore } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { selectNotificationPermission } from '../../../redux/reminders/reminderDeviceSlice';
import { showToast } from '../../../toast/showToast';

export function useSaveReminder(): AsyncAction<
  [reminder: Reminder, document: TargetDocument],
  void
> {
  const { database } = useServices();
  const store = useAppStore();

  return useAsyncAction(
    async (reminder: Reminder, document: TargetDocument) => {
      const now = Date.now();
      throwIfError(findReminderError(reminder, document, now));
      await database.saveReminder(reminder);

      const [nextAt = now] = listTargetReminderTimes(reminder, document, now, 1);
      showToast(
        selectNotificationPermission(store.getState()) === 'granted'
          ? { tone: 'success', title: 'Reminder set', message: formatDayAndTime(nextAt, now) }
          : {
              tone: 'warning',
              title: 'Reminder saved, but off',
              message: 'Turn it on from the Reminders tab.',
            },
      );
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );
}
