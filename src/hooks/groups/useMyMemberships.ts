import type { Membership } from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { useUserId } from '../common/useUserId';
import { useQuery, type QueryState } from '../data/useQuery';

/** The user's active memberships, one for each of their groups. */
export function useMyMemberships(): QueryState<Membership> {
  return useQuery(buildMyMembershipsQuery(useUserId()));
}
