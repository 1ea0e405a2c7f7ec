import type { Entitlement } from '@tallystar/domain';
import { buildEntitlementQuery } from '../../queries/planQueries';
import { useQuery, type LoadState } from '../data/useQuery';
import { useUserId } from '../common/useUserId';

interface EntitlementState extends LoadState {
  /** Null for a user who has never subscribed. */
  entitlement: Entitlement | null;
}

export function useEntitlement(): EntitlementState {
  const { documents, status, retry } = useQuery(buildEntitlementQuery(useUserId()));
  return { entitlement: documents[0] ?? null, status, retry };
}
