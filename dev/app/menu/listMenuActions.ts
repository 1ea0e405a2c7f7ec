import { DAY_MS, MINUTE_MS } from '@tallystar/domain';
import { SCRIPTED_OUTCOMES } from '../../fakes/fakeBillingService';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../seed/testLogins';
import type { DevServices } from '../createDevServices';
import { PERMISSIONS, setPermissionDenied, type Permission } from '../devSettings';
import type { DevAction } from './ActionChips';
import { JOB_NAMES, runScheduledJob } from './devActions';

const SUBSCRIPTION_STATES = [
  { label: 'Active', active: true, remainingMs: 30 * DAY_MS },
  { label: 'Inactive', active: false, remainingMs: 30 * DAY_MS },
  { label: 'Expired', active: true, remainingMs: -DAY_MS },
  { label: 'Expires in 1 min', active: true, remainingMs: MINUTE_MS },
];

export function listLoginActions({ auth }: DevServices, currentUserId?: string): DevAction[] {
  return TEST_LOGINS.map(({ id, displayName, email }) => ({
    label: displayName,
    isSelected: id === currentUserId,
    run: () => auth.signInWithPassword(email, TEST_LOGIN_PASSWORD),
  }));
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
