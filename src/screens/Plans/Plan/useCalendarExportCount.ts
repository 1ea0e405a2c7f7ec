import { isExportActive, isPremiumGroup, isSeries, type Group } from '@tallystar/domain';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildGroupExportsQuery } from '../../../queries/groupQueries';
import { getTargetQuery } from '../../../queries/reminderQueries';

/** The items that count toward a free group's calendar limit. Null for Premium and while loading. */
export function useCalendarExportCount(group: Group, now: number): number | null {
  const isLimited = !isPremiumGroup(group, now);
  const calendarExports = useQuery(isLimited ? buildGroupExportsQuery(group.id) : null);
  const targets = useQuery(calendarExports.documents.map(getTargetQuery));
  if (!isLimited || calendarExports.status !== 'ready' || targets.status !== 'ready') {
    return null;
  }
  return calendarExports.documents.filter(calendarExport => {
    // A series shares its id with its first occurrence.
    const target = targets.documents.find(
      document =>
        document.id === calendarExport.targetId &&
        isSeries(document) === (calendarExport.targetType === 'taskSeries'),
    );
    return isExportActive(calendarExport, target, now);
  }).length;
}
