import type { Membership, Redemption, Reward } from '@tallystar/domain';
import { formatCount, formatNumber, formatStars } from '../../format';
import { useQuery } from '../../hooks/data/useQuery';
import { useMembers } from '../../hooks/groups/useMembers';
import {
  buildCurrentRewardsQuery,
  buildPendingRedemptionsQuery,
} from '../../queries/rewardQueries';

const MAX_LISTED_LABELS = 4;

function formatLabels(labels: string[]): string {
  const listedLabels = labels.slice(0, MAX_LISTED_LABELS).join(', ');
  const omittedCount = labels.length - MAX_LISTED_LABELS;
  return omittedCount > 0 ? `${listedLabels} and ${omittedCount} more` : listedLabels;
}

function describeBalances(members: Membership[]): string | null {
  const totalStars = members.reduce((sum, { starBalance }) => sum + starBalance, 0);
  const labels = members
    .filter(({ starBalance }) => starBalance > 0)
    .sort((first, second) => second.starBalance - first.starBalance)
    .map(({ displayName, starBalance }) => `${displayName} ${formatNumber(starBalance)}`);
  return totalStars > 0
    ? `${formatCount(totalStars, 'unspent star')}: ${formatLabels(labels)}`
    : null;
}

function describeContributions(rewards: Reward[]): string | null {
  const totalStars = rewards
    .filter(({ state }) => state === 'active')
    .reduce((sum, { contributedStars }) => sum + contributedStars, 0);
  return totalStars > 0 ? `${formatStars(totalStars)} pooled for group rewards` : null;
}

function describeRedemptions(redemptions: Redemption[]): string | null {
  const titles = redemptions.map(({ title }) => title);
  return titles.length > 0
    ? `${formatCount(titles.length, 'reward')} not yet fulfilled: ${formatLabels(titles)}`
    : null;
}

/** One line for each kind of thing that the group still owes its members. Null while loading. */
export function useOutstandingItems(groupId: string): string[] | null {
  const members = useMembers(groupId);
  const rewards = useQuery(buildCurrentRewardsQuery(groupId));
  const redemptions = useQuery(buildPendingRedemptionsQuery(groupId));
  if ([members, rewards, redemptions].some(({ status }) => status !== 'ready')) {
    return null;
  }
  return [
    describeBalances(members.members),
    describeContributions(rewards.documents),
    describeRedemptions(redemptions.documents),
  ].filter(line => line !== null);
}
