import {
  getReminderTarget,
  getTargetStatus,
  getTargetTime,
  isTask,
  type ReminderTarget,
  type TargetDocument,
} from '@tallystar/domain';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useUserId } from '../../../hooks/common/useUserId';
import { useTargetSnapshot } from '../../../hooks/reminders/useTargetSnapshot';
import { selectCalendarLink, type CalendarLink } from '../../../redux/reminders/calendarLinksSlice';

export interface CalendarItem {
  target: ReminderTarget;
  document: TargetDocument;
}

export interface CalendarItems {
  /** The target while it is pending, and for an occurrence its series. */
  exportableItems: CalendarItem[];
  /** The link of whichever of the two is in the calendar. */
  link: CalendarLink | undefined;
}

function isItemExportable(
  { target, document }: CalendarItem,
  userId: string,
  now: number,
): boolean {
  const isOverdue = target.targetType === 'taskDeadline' && (getTargetTime(document) ?? 0) <= now;
  return !isOverdue && getTargetStatus(document, userId, now) === 'pending';
}

export function useCalendarItems(
  target: ReminderTarget,
  document: TargetDocument,
  now: number,
): CalendarItems {
  const userId = useUserId();
  const seriesTarget = isTask(document) && document.recurrence ? getReminderTarget(document) : null;
  const { document: series } = useTargetSnapshot(seriesTarget);
  const items = [{ target, document }];
  if (seriesTarget && series) {
    items.push({ target: seriesTarget, document: series });
  }
  const link = useAppSelector(state =>
    items.map(item => selectCalendarLink(state, item.target)).find(itemLink => itemLink?.events),
  );
  return { exportableItems: items.filter(item => isItemExportable(item, userId, now)), link };
}
