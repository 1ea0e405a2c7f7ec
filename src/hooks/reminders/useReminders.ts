import isDeepEqual from 'fast-deep-equal';
import { buildMyRemindersQuery } from '../../queries/reminderQueries';
import { selectReminderEntries, type ReminderEntry } from '../../redux/reminders/reminderSelectors';
import { useAppSelector } from '../common/storeHooks';
import { useUserId } from '../common/useUserId';
import { useQuery, type LoadState } from '../data/useQuery';
import { useTargetListeners } from './useTargetListeners';

/** The user's reminders in all of their groups, each with its current target. */
export function useReminders(): LoadState & { entries: ReminderEntry[] } {
  const reminders = useQuery(buildMyRemindersQuery(useUserId()));
  const targets = useTargetListeners(reminders.documents);
  const { status, retry } = reminders.status === 'ready' ? targets : reminders;
  return { entries: useAppSelector(selectReminderEntries, isDeepEqual), status, retry };
}
