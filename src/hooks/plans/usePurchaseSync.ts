import { useEffect } from 'react';
import { useIsOnline } from '../common/useConnectivity';
import { useServices } from '../common/useServices';
import { useProfile } from '../session/useProfile';

/**
 * Sends interrupted and out-of-app purchases to the server, which accepts them only for a user with
 * a profile. Each new subscription to `onChange`, as after reconnecting, retries the unsent ones.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const hasProfile = useProfile().document !== null;

  useEffect(
    // Screens read the result from the entitlement document, so the listener has nothing to do.
    () => (isOnline && hasProfile ? billing.onChange(() => undefined) : undefined),
    [billing, hasProfile, isOnline],
  );
}
