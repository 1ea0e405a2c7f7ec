import { useEffect } from 'react';
import { purchaseSettled } from '../../redux/plans/purchaseSlice';
import { useAppDispatch } from '../common/storeHooks';
import { useIsOnline } from '../common/useConnectivity';
import { useIsManaged } from '../common/useIsManaged';
import { useServices } from '../common/useServices';
import { useProfile } from '../session/useProfile';

/**
 * Sends interrupted and out-of-app purchases to the server, which accepts them only for a user with
 * a profile. Each new subscription to `onChange`, as after reconnecting, retries the unsent ones.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasProfile = useProfile().document !== null;
  const isManaged = useIsManaged();

  useEffect(() => {
    if (!isOnline || !hasProfile || isManaged) {
      return;
    }
    return billing.onChange(({ active }) => {
      if (active) {
        dispatch(purchaseSettled());
      }
    });
  }, [billing, dispatch, hasProfile, isManaged, isOnline]);
}
