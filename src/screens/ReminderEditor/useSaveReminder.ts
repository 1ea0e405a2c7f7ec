import {
  findReminderError,
  listTargetReminderTimes,
  throwIfError,
  type Reminder,
  type TargetDocument,
} from '@tallystar/domain';
import { useState } from 'react';
import { showToast } from '../../components/Toast/showToast';
import { formatDayAndTime } from '../../format';
import { useAsyncAction, type AsyncAction } from '../../hooks/actions/useAsyncAction';
import { useAppStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { selectNotificationPermission } from '../../redux/slices/reminderDeviceSlice';
import { createClientId } from '../../services/createClientId';

type ReminderFields = Omit<Reminder, 'id'>;

export function useSaveReminder(
  reminderId: string | undefined,
): AsyncAction<[fields: ReminderFields, document: TargetDocument], void> {
  const { database } = useServices();
  const store = useAppStore();
  // Saving again after a timeout reuses the id, so that it cannot create a second reminder.
  const [id] = useState(() => reminderId ?? createClientId());

  return useAsyncAction(
    async (fields: ReminderFields, document: TargetDocument) => {
      const now = Date.now();
      throwIfError(findReminderError(fields, document, now));
      await database.saveReminder({ ...fields, id });

      const [nextAt = now] = listTargetReminderTimes(fields, document, now, 1);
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
