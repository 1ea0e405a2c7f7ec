import { matchChange } from '../common/listenerHelpers';
import { selectMyMemberships } from '../groups/membershipSelectors';
import type { AppStartListening } from '../store';
import { membershipsLoaded } from './seenEarningsSlice';

/** Stores a membership's totals when it first reaches the device, for the first visit to Today. */
export function registerSeenEarningsListeners(startListening: AppStartListening): void {
  startListening({
    predicate: matchChange(selectMyMemberships),
    effect(_action, { dispatch, getState }) {
      dispatch(membershipsLoaded(selectMyMemberships(getState())));
    },
  });
}
