import type { Membership } from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { useQuery, type QueryState } from '../data/useQuery';
import { useUserId } from '../common/useUserId';

/** The user's active memberships, one for each of their groups. */
export function useMyMemberships(): QueryState<Membership> {
  return useQuery(buildMyMembershipsQuery(useUserId()));
}
