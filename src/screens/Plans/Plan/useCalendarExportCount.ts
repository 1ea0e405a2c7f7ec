import { isPremiumGroup, isTargetExportable, type Group } from '@tallystar/domain';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildGroupExportsQuery } from '../../../queries/groupQueries';
import { getTargetQuery } from '../../../redux/reminders/reminderSelectors';

/** The items that count toward a free group's calendar limit. Null for Premium and while loading. */
export function useCalendarExportCount(group: Group, now: number): number | null {
  const isLimited = !isPremiumGroup(group, now);
  const calendarExports = useQuery(isLimited ? buildGroupExportsQuery(group.id) : null);
  const targets = useQuery(calendarExports.documents.map(getTargetQuery));
  if (!isLimited || calendarExports.status !== 'ready' || targets.status !== 'ready') {
    return null;
  }
  return targets.documents.filter(target => isTargetExportable(target, now)).length;
}
