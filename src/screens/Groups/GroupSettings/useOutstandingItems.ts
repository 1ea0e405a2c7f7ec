import type { Membership, Redemption, Reward } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { formatCount, formatNumber } from '../../../format';
import { useQuery, type LoadState } from '../../../hooks/data/useQuery';
import { useMembers, type MembersState } from '../../../hooks/groups/useMembers';
import { buildPositiveBalancesQuery } from '../../../queries/groupQueries';
import {
  buildCurrentRewardsQuery,
  buildPendingRedemptionsQuery,
} from '../../../queries/rewardQueries';

interface OutstandingItem {
  icon: LucideIcon;
  title: string;
  /** The members or rewards that make up the total in `title`. */
  labels: string[];
}

export interface OutstandingItemsState extends LoadState {
  items: OutstandingItem[];
}

function summarizeBalances(
  memberships: Membership[],
  getMember: MembersState['getMember'],
): OutstandingItem {
  const totalStars = memberships.reduce((sum, { starBalance }) => sum + starBalance, 0);
  return {
    icon: Star,
    title: formatCount(totalStars, 'unspent star'),
    labels: [...memberships]
      .sort((first, second) => second.starBalance - first.starBalance)
      .map(
        ({ userId, starBalance }) => `${getMember(userId).label} (${formatNumber(starBalance)})`,
      ),
  };
}

function summarizeContributions(rewards: Reward[]): OutstandingItem {
  const partlyFundedRewards = rewards.filter(
    ({ state, contributedStars }) => state === 'active' && contributedStars > 0,
  );
  const totalStars = partlyFundedRewards.reduce((sum, reward) => sum + reward.contributedStars, 0);
  return {
    icon: Users,
    title: formatCount(totalStars, 'pooled star'),
    labels: partlyFundedRewards.map(({ title }) => title),
  };
}

function summarizeRedemptions(redemptions: Redemption[]): OutstandingItem {
  return {
    icon: Gift,
    title: `${formatCount(redemptions.length, 'reward')} not yet fulfilled`,
    labels: redemptions.map(({ title }) => title),
  };
}

/** What the group still owes its members. */
export function useOutstandingItems(groupId: string): OutstandingItemsState {
  const { getMember } = useMembers(groupId);
  const memberships = useQuery(buildPositiveBalancesQuery(groupId));
  const rewards = useQuery(buildCurrentRewardsQuery(groupId));
  const redemptions = useQuery(buildPendingRedemptionsQuery(groupId));
  const { status, retry } =
    [memberships, rewards].find(query => query.status !== 'ready') ?? redemptions;
  const items = [
    summarizeBalances(memberships.documents, getMember),
    summarizeContributions(rewards.documents),
    summarizeRedemptions(redemptions.documents),
  ].filter(({ labels }) => labels.length > 0);
  return { items, status, retry };
}
