import type { Reminder } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { waitForState } from '../common/listenerHelpers';
import type { AppThunk } from '../store';
import { enqueueDeviceOperation } from './reconcileDevice';
import { reconcileNotifications } from './reconcileNotifications';
import {
  selectMyReminders,
  selectNextTrigger,
  selectReminderEntries,
  type NextTrigger,
} from './reminderSelectors';

/** Resolves to the next trigger of a saved `reminder`, once the device has tried to schedule it. */
export function waitForScheduling(reminder: Reminder): AppThunk<Promise<NextTrigger | undefined>> {
  return async (dispatch, getState) => {
    await dispatch(
      waitForState(state => selectMyReminders(state).some(other => isDeepEqual(other, reminder))),
    );
    await enqueueDeviceOperation('notifications', () => dispatch(reconcileNotifications(false)));
    const entry = selectReminderEntries(getState()).find(
      other => other.reminder.id === reminder.id,
    );
    return entry && selectNextTrigger(getState(), entry, Date.now());
  };
}
