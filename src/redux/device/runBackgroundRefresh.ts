import { loadUnmetRequirement } from '../../services/appUpdates/buildRequirements';
import { withTimeout } from '../../services/common/withTimeout';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { Services } from '../../services/Services';
import { refreshSession } from '../background/refreshSession';
import type { Device } from './deviceState';
import { subscribeToDevice } from './sharedSessionManager';

/** iOS ends a background task after about 30 s, which includes loading the app. */
const RUN_TIMEOUT_MS = 19_000;

/** The task of the system's background refresh. It uses the app's sessions if they are open. */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  const { errorReporter } = services;
  let unsubscribe: (() => void) | undefined;

  async function refreshAccounts(): Promise<void> {
    if (await loadUnmetRequirement(services)) {
      return;
    }
    const { accounts } = await new Promise<Device>((resolve, reject) => {
      unsubscribe = subscribeToDevice(services, resolve, reject);
    });
    const refreshes = accounts.map(({ session }) => refreshSession(session));
    await reportFailures(errorReporter, 'refreshSession', refreshes);
  }

  await reportFailures(errorReporter, 'runBackgroundRefresh', [
    withTimeout(refreshAccounts(), RUN_TIMEOUT_MS),
  ]);
  unsubscribe?.();
}
