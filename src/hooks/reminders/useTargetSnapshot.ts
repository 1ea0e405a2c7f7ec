import type { ReminderTarget } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { getTargetQuery } from '../../queries/reminderQueries';
import {
  EMPTY_SNAPSHOT,
  selectGroupIds,
  selectOptimisticSnapshot,
  type TargetSnapshot,
} from '../../redux/reminders/targetSelectors';
import { useAppSelector } from '../common/storeHooks';
import { useQuery } from '../data/useQuery';

/** Returns the cached state of `target` at once, and keeps it current. */
export function useTargetSnapshot(target: ReminderTarget | null): TargetSnapshot {
  const isMember = useAppSelector(
    state => !!target && selectGroupIds(state).includes(target.groupId),
  );
  useQuery(target && isMember ? getTargetQuery(target) : null);
  return useAppSelector(
    state => (target ? selectOptimisticSnapshot(state, target) : EMPTY_SNAPSHOT),
    isDeepEqual,
  );
}
