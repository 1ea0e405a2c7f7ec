import { isSameTarget, type ReminderTarget } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import {
  selectNextTrigger,
  selectReminderEntries,
  type NextTrigger,
  type ReminderEntry,
} from '../../../redux/reminders/reminderSelectors';

export type NextReminder = ReminderEntry & NextTrigger;

/** The reminder that fires next for any of `targets`. */
export function useNextReminder(targets: ReminderTarget[], now: number): NextReminder | undefined {
  return useAppSelector(
    state =>
      selectReminderEntries(state)
        .filter(({ reminder }) => targets.some(target => isSameTarget(target, reminder)))
        .flatMap(entry => {
          const trigger = selectNextTrigger(state, entry, now);
          return trigger ? { ...entry, ...trigger } : [];
        })
        .sort((first, second) => first.triggerAt - second.triggerAt)[0],
    isDeepEqual,
  );
}
