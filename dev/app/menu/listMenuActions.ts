import { DAY_MS, MINUTE_MS } from '@tallystar/domain';
import { SCRIPTED_OUTCOMES } from '../../fakes/fakeBillingService';
import { TEST_LOGINS, TEST_PIN } from '../../seed/testLogins';
import type { DevServices } from '../createDevServices';
import { PERMISSIONS, setAppClosed, setPermissionDenied, type Permission } from '../devSettings';
import { advanceDay } from '../simulatedClock';
import { setUpSharedDevice, signInAs } from './accountActions';
import type { DevAction } from './ActionChips';
import { JOB_NAMES, runScheduledJob } from './devActions';

const SUBSCRIPTION_STATES = [
  { label: 'Active', active: true, remainingMs: 30 * DAY_MS },
  { label: 'Inactive', active: false, remainingMs: 30 * DAY_MS },
  { label: 'Expired', active: true, remainingMs: -DAY_MS },
  { label: 'Expires in 1 min', active: true, remainingMs: MINUTE_MS },
];

export function listLoginActions(rootServices: DevServices, currentUserId?: string): DevAction[] {
  return TEST_LOGINS.map(login => ({
    label: login.displayName,
    isSelected: login.id === currentUserId,
    run: () => signInAs(rootServices, login),
  }));
}

export function listSimulationActions(rootServices: DevServices): DevAction[] {
  return [
    {
      label: 'Advance a day',
      async run() {
        await advanceDay();
        // The app's running timers were set for the previous time.
        await setAppClosed(true);
        await setAppClosed(false);
      },
    },
    {
      label: `Family tablet (PIN ${TEST_PIN})`,
      run: () => setUpSharedDevice(rootServices),
    },
  ];
}

export function listPermissionActions(deniedPermissions: Permission[]): DevAction[] {
  return PERMISSIONS.map(permission => {
    const isDenied = deniedPermissions.includes(permission);
    return {
      label: permission,
      isSelected: isDenied,
      run: () => setPermissionDenied(permission, !isDenied),
    };
  });
}

export function listSubscriptionActions({ billing }: DevServices): DevAction[] {
  return SUBSCRIPTION_STATES.map(({ label, active, remainingMs }) => ({
    label,
    run: () => billing.setEntitlement({ active, expiresAt: Date.now() + remainingMs }),
    successMessage: 'The signed-in user’s subscription has changed.',
  }));
}

export function listPurchaseActions({ billing }: DevServices): DevAction[] {
  return SCRIPTED_OUTCOMES.map(outcome => ({
    label: outcome,
    run: () => billing.setNextPurchaseOutcome(outcome),
    successMessage: 'The next purchase will have this outcome.',
  }));
}

export function listJobActions(): DevAction[] {
  return JOB_NAMES.map(jobName => ({
    label: jobName,
    run: () => runScheduledJob(jobName),
    successMessage: 'Its result is in the terminal.',
  }));
}
