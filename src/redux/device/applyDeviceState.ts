import isDeepEqual from 'fast-deep-equal';
import { isManagedUser } from '../../services/auth/AuthService';
import { observeAppState } from '../background/observeAppState';
import type { Session } from '../openSession';
import { controlsReleased } from '../outbox/outboxSlice';
import { deviceAccountChanged, selectDeviceAccount } from '../reminders/reminderStatusSlice';
import type { DeviceState } from './deviceState';

/** At a lock screen or a signed-out screen, any of the device's users may be holding it. */
function canChildBeInFront({ accounts, activeAccount, isLocked }: DeviceState): boolean {
  const possibleAccounts = activeAccount && !isLocked ? [activeAccount] : accounts;
  return possibleAccounts.some(({ user }) => isManagedUser(user));
}

function findUnlockedSession(state: DeviceState | undefined): Session | undefined {
  return state?.isLocked ? undefined : state?.activeSession;
}

/** Passes `state` on to the crash reporter and to each session, and starts the new sessions' work. */
export function applyDeviceState(state: DeviceState, previousState: DeviceState | undefined): void {
  const { accounts, activeSession } = state;
  activeSession.services.errorReporter.setEnabled(!canChildBeInFront(state));

  // A control that is still waiting would show its outcome to the next user, and navigate for them.
  const previousSession = findUnlockedSession(previousState);
  if (previousSession !== findUnlockedSession(state)) {
    previousSession?.store.dispatch(controlsReleased());
  }

  for (const { session, pin, isPinRequired } of accounts) {
    const { dispatch, getState } = session.store;
    const deviceAccount = {
      accountCount: accounts.length,
      isLocked: pin !== null || isPinRequired,
    };
    if (!isDeepEqual(deviceAccount, selectDeviceAccount(getState()))) {
      dispatch(deviceAccountChanged(deviceAccount));
    }
    if (!previousState?.accounts.some(account => account.session === session)) {
      dispatch(observeAppState());
    }
  }
}
