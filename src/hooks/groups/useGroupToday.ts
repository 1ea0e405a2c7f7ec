import { getDay } from '@tallystar/domain';
import { getLocalDay } from '../../format/formatDays';
import { useNow } from '../common/useNow';
import { useGroup } from './useGroup';

/** The current day in the group's time zone, or in the device's until the group has loaded. */
export function useGroupToday(groupId: string): string {
  const { group } = useGroup(groupId);
  const now = useNow();
  return group ? getDay(now, group.timeZone) : getLocalDay(now);
}
