import isDeepEqual from 'fast-deep-equal';
import { selectReminderEntries, type ReminderEntry } from '../../redux/reminders/reminderSelectors';
import { useAppSelector } from '../common/storeHooks';

/** The user's own and default reminders. `registerReminderListeners` keeps them current. */
export function useReminderEntries(): ReminderEntry[] {
  return useAppSelector(selectReminderEntries, isDeepEqual);
}
