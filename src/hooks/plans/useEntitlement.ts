import type { Entitlement } from '@tallystar/domain';
import { useUserId } from '../common/useUserId';
import { useDocument } from '../data/useDocument';
import type { LoadState } from '../data/useQuery';

interface EntitlementState extends LoadState {
  /** Null for a user who has never subscribed. */
  entitlement: Entitlement | null;
}

export function useEntitlement(): EntitlementState {
  const { document, ...loadState } = useDocument('entitlements', useUserId(), null);
  return { entitlement: document, ...loadState };
}
