import { createKeyedQueue, isTargetObsolete } from '@tallystar/domain';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { reconcileCalendar } from './reconcileCalendar';
import { reconcileNotifications } from './reconcileNotifications';
import { selectMyReminders } from './reminderSelectors';
import { selectTargetSnapshot } from './targetSelectors';

type QueueName = 'notifications' | 'calendar' | 'reminders';

const enqueue = createKeyedQueue();

/**
 * All sessions share each queue, since the device has one set of notifications and one calendar.
 * The queues are separate, so that no notification waits for a network request.
 */
export function enqueueDeviceOperation(
  queueName: QueueName,
  operation: () => Promise<void>,
): Promise<void> {
  return enqueue(queueName, operation);
}

function deleteObsoleteReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { database } }) => {
    if (!selectIsOnline(getState())) {
      return;
    }
    const obsoleteReminders = selectMyReminders(getState()).filter(reminder => {
      const { document, isLive } = selectTargetSnapshot(getState(), reminder);
      return isLive && document && isTargetObsolete(document, reminder.userId, Date.now());
    });
    await Promise.all(obsoleteReminders.map(({ id }) => database.deleteReminder(id)));
  };
}

/**
 * Brings the device's notifications and calendar events in line with the store. A step that fails is
 * repeated by the next run. Never rejects.
 *
 * A full run also covers what can change while the app is not in the foreground. It sets every
 * trigger again, because Android loses alarms and an iOS trigger has no time zone, and it looks for
 * events that were deleted in the calendar app.
 */
export function reconcileDevice({ isFullRun = false } = {}): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, signal }) => {
    function enqueueStep(queueName: QueueName, step: AppThunk<Promise<void>>): Promise<void> {
      return enqueueDeviceOperation(queueName, async () => {
        if (!signal.aborted) {
          await dispatch(step);
        }
      });
    }

    return reportFailures(services.errorReporter, 'reconcileDevice', [
      enqueueStep('notifications', reconcileNotifications(isFullRun)),
      enqueueStep('calendar', reconcileCalendar(isFullRun)),
      enqueueStep('reminders', deleteObsoleteReminders()),
    ]);
  };
}
