import type { ReminderTarget } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { selectTargetSnapshot, type TargetSnapshot } from '../../redux/reminders/reminderSelectors';
import { useAppSelector } from '../common/storeHooks';
import { useTargetListeners } from './useTargetListeners';

const EMPTY_SNAPSHOT: TargetSnapshot = { document: undefined, groupName: undefined, isLive: false };

export function useTargetSnapshot(target: ReminderTarget | null): TargetSnapshot {
  useTargetListeners(target ? [target] : []);
  return useAppSelector(
    state => (target ? selectTargetSnapshot(state, target) : EMPTY_SNAPSHOT),
    isDeepEqual,
  );
}
