import { addDays, DAYS_PER_WEEK, type AgendaGroup, type DaySummary } from '@tallystar/domain';
import { formatDayLabel } from './formatDates';
import { getLocalNoon } from './formatDays';
import { formatNumber } from './formatNumbers';
import { truncateText } from './truncateText';

const MAX_GROUP_LABEL_LENGTH = 20;

/** "3 to go" or "All done!". */
export function formatDayStatus({ status, completedCount, totalCount }: DaySummary): string {
  switch (status) {
    case 'pending':
      return `${formatNumber(totalCount - completedCount)} to go`;
    case 'finished':
      return 'All done!';
    case 'empty':
      return 'Nothing due';
    case 'absent':
      return 'Away';
  }
}

/** "Friday 8 January". */
export function formatLongDay(day: string): string {
  return new Date(getLocalNoon(day)).toLocaleDateString(undefined, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
}

/** "Fri". */
export function formatShortWeekday(day: string): string {
  return new Date(getLocalNoon(day)).toLocaleDateString(undefined, { weekday: 'short' });
}

export function formatDayOfMonth(day: string): string {
  return formatNumber(new Date(getLocalNoon(day)).getDate());
}

/** "Tomorrow" or "Sunday", and "Sunday 17 January" once the weekday alone is ambiguous. */
export function formatDayHeading(day: string, today: string): string {
  return day < addDays(today, DAYS_PER_WEEK)
    ? formatDayLabel(getLocalNoon(day), getLocalNoon(today))
    : formatLongDay(day);
}

/** The short name by which a row identifies its group. Undefined for a user with only one group. */
export function formatGroupLabel(groups: AgendaGroup[], groupId: string): string | undefined {
  const name = groups.find(({ group }) => group.id === groupId)?.group.name;
  return name && groups.length > 1 ? truncateText(name, MAX_GROUP_LABEL_LENGTH) : undefined;
}
