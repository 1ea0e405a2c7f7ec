import { getEnrolleeState, isTask, type TargetState } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { selectLoadStatus } from '../../../hooks/data/selectLoadStatus';
import type { LoadState } from '../../../hooks/data/useQuery';
import { useReminderEntries } from '../../../hooks/reminders/useReminderEntries';
import { getQueryKey } from '../../../redux/queryCache/queryCacheSlice';
import { restartFailedListeners } from '../../../redux/queryCache/querySubscriptions';
import {
  selectNextTrigger,
  type NextTrigger,
  type ReminderEntry,
} from '../../../redux/reminders/reminderSelectors';
import { selectSourceQueries } from '../../../redux/reminders/sourceQueries';
import { hasDocument } from '../../../redux/reminders/targetSelectors';

export type ReminderRow = ReminderEntry &
  TargetState & { id: string; nextTrigger: NextTrigger | undefined };

interface HeadingRow {
  id: string;
  heading: string;
}

function isMissed({ document, reminder }: ReminderRow): boolean {
  return isTask(document) && getEnrolleeState(document, reminder.userId) === 'missed';
}

function buildSection(heading: string, rows: ReminderRow[]): (HeadingRow | ReminderRow)[] {
  return rows.length > 0 ? [{ id: heading, heading }, ...rows] : [];
}

/** The loaded reminders under their headings, soonest first. */
export function useReminderRows(now: number): LoadState & { rows: (HeadingRow | ReminderRow)[] } {
  const dispatch = useAppDispatch();
  const entries = useReminderEntries().filter(hasDocument);
  const status = useAppSelector(state =>
    selectLoadStatus(state, selectSourceQueries(state, now).map(getQueryKey)),
  );
  const triggers = useAppSelector(
    state => entries.map(entry => selectNextTrigger(state, entry, now)),
    isDeepEqual,
  );

  const rows = entries
    .map((entry, index) => ({ ...entry, id: entry.reminder.id, nextTrigger: triggers[index] }))
    .sort(
      (first, second) => (first.nextTrigger?.triggerAt ?? 0) - (second.nextTrigger?.triggerAt ?? 0),
    );
  const upcomingRows = rows.filter(row => row.nextTrigger);
  const inactiveRows = rows.filter(row => !row.nextTrigger && !row.isDefault && !isMissed(row));
  return {
    status,
    retry: () => dispatch(restartFailedListeners()),
    rows: [
      ...buildSection('Coming up', upcomingRows),
      ...buildSection('Past and paused', inactiveRows),
    ],
  };
}
