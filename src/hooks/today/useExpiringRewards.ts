import type { AgendaGroup, Reward } from '@tallystar/domain';
import { buildExpiringRewardsQuery } from '../../queries/todayQueries';
import { useQuery, type QueryState } from '../data/useQuery';

export function useExpiringRewards(groups: AgendaGroup[]): QueryState<Reward> {
  return useQuery(groups.map(({ group }) => buildExpiringRewardsQuery(group.id)));
}
