import { findQuietPeriod } from '@tallystar/domain';
import { withTimeout } from '../../services/common/withTimeout';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { flushOutbox } from '../outbox/flushOutbox';
import { reconcileDevice } from '../reminders/reconcileDevice';
import { selectQuietHours } from '../reminders/reminderSelectors';
import { listAccountQueries } from '../reminders/sourceQueries';
import { selectGroupIds } from '../reminders/targetSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { announceActivity } from './announceActivity';
import { announceMessages } from './announceMessages';
import { loadQueries } from './loadQueries';
import { refreshReminderSources } from './refreshReminderSources';

/** The reads wait this long for the outbox, so that they include the result of its commands. */
const OUTBOX_WAIT_TIMEOUT_MS = 5000;

/** What is not announced now, as during quiet hours, is left for a later run. */
function announceUpdates(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { isGranted } = await services.notificationScheduler.getAccess();
    if (isGranted && !findQuietPeriod(selectQuietHours(getState()), Date.now())) {
      await reportFailures(services.errorReporter, 'announceUpdates', [
        dispatch(announceActivity()),
        ...selectGroupIds(getState()).map(groupId => dispatch(announceMessages(groupId))),
      ]);
    }
  };
}

function refreshReminders(outboxFlush: Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { errorReporter } }) => {
    await reportFailures(errorReporter, 'flushOutbox', [
      withTimeout(outboxFlush, OUTBOX_WAIT_TIMEOUT_MS),
    ]);
    await reportFailures(
      errorReporter,
      'refreshReminderSources',
      selectGroupIds(getState()).map(groupId => dispatch(refreshReminderSources(groupId))),
    );
    await dispatch(reconcileDevice());
  };
}

/** One account's part of a background run. Its caller limits the time. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const outboxFlush = dispatch(flushOutbox());

    async function applyServerChanges(): Promise<void> {
      await services.database.reconnectListeners();
      await dispatch(loadQueries(listAccountQueries(selectUserId(getState()))));
      await reportFailures(services.errorReporter, 'applyServerChanges', [
        dispatch(refreshReminders(outboxFlush)),
        dispatch(announceUpdates()),
      ]);
    }

    await reportFailures(services.errorReporter, 'refreshAccount', [
      outboxFlush,
      // The cache alone refills the slots of delivered notifications, also without a connection.
      dispatch(reconcileDevice({ isFullRun: true })),
      applyServerChanges(),
    ]);
  };
}
