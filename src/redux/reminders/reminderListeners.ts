import isDeepEqual from 'fast-deep-equal';
import { buildLastUpdatedTaskQuery } from '../../queries/reminderQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { appActivated, selectHasBeenInForeground } from '../appState/appStateSlice';
import { getRetryDelayMs } from '../common/timers';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppStartListening, RootState } from '../store';
import { selectCalendarLinks } from './calendarLinksSlice';
import { reconcileDevice } from './reconcileDevice';
import { selectNotificationPermission } from './reminderDeviceSlice';
import { selectProfile, selectReminderEntries } from './reminderSelectors';
import { notificationsReconciled, selectDeviceAccount } from './reminderStatusSlice';
import { selectAreSourcesComplete, selectSourceQueries } from './sourceQueries';
import { selectGroupIds, selectTargetSnapshot } from './targetSelectors';

const MAX_SCHEDULING_RETRIES = 3;

/** Background runs and `isTaskDependent` queries detect changes by a group's last updated task. */
function selectListenedQueries(state: RootState): QueryDefinition[] {
  return [
    ...selectSourceQueries(state, Date.now()),
    ...selectGroupIds(state).map(buildLastUpdatedTaskQuery),
  ];
}

/** Every value that `reconcileDevice` reads from the store. */
function selectReconcilerInputs(state: RootState): unknown[] {
  return [
    selectReminderEntries(state),
    selectCalendarLinks(state).map(({ target }) => selectTargetSnapshot(state, target)),
    selectAreSourcesComplete(state, Date.now()),
    selectProfile(state),
    selectNotificationPermission(state),
    selectDeviceAccount(state),
    selectIsOnline(state),
  ];
}

/**
 * From the first foreground on, listens to the user's targets in every group, and reconciles on each
 * activation and change. A background run reads and reconciles by itself.
 */
export function registerReminderListeners(startListening: AppStartListening): void {
  let listenedQueries: QueryDefinition[] = [];
  let unsubscribers: (() => void)[] = [];
  let reconciledInputs: unknown[] = [];
  let retryCount = 0;

  startListening({
    predicate: (_action, state) => selectHasBeenInForeground(state),
    async effect(_action, { dispatch, getState, subscribe, unsubscribe }) {
      // One run covers all actions that are dispatched synchronously.
      unsubscribe();
      await Promise.resolve();
      subscribe();

      const queries = selectListenedQueries(getState());
      if (!isDeepEqual(queries, listenedQueries)) {
        listenedQueries = queries;
        const previousUnsubscribers = unsubscribers;
        unsubscribers = queries.map(query => dispatch(subscribeToQuery(query)));
        previousUnsubscribers.forEach(unsubscribeFromQuery => unsubscribeFromQuery());
      }
      const inputs = selectReconcilerInputs(getState());
      if (!isDeepEqual(inputs, reconciledInputs)) {
        reconciledInputs = inputs;
        await dispatch(reconcileDevice());
      }
    },
  });

  startListening({
    actionCreator: appActivated,
    effect: (_action, { dispatch }) => dispatch(reconcileDevice({ isFullRun: true })),
  });

  startListening({
    actionCreator: notificationsReconciled,
    async effect({ payload: unscheduledTimes }, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      if (unscheduledTimes.length === 0) {
        retryCount = 0;
      } else if (retryCount < MAX_SCHEDULING_RETRIES) {
        await delay(getRetryDelayMs(retryCount + 1));
        retryCount += 1;
        await dispatch(reconcileDevice());
      }
    },
  });
}
