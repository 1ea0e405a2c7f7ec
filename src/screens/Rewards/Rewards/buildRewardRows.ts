import { sortRewards, type Reward } from '@tallystar/domain';

type FixedRowType =
  | 'groupHeading'
  | 'groupLocked'
  | 'groupPaused'
  | 'groupEmpty'
  | 'individualHeading'
  | 'individualEmpty'
  | 'endedHeading';

export type RewardRow =
  | { id: string; type: FixedRowType }
  | { id: string; type: 'groupReward' | 'compactReward'; reward: Reward };

interface RewardRowSources {
  currentRewards: Reward[];
  endedRewards: Reward[];
  isPremium: boolean;
  now: number;
}

function buildFixedRow(type: FixedRowType): RewardRow {
  return { id: type, type };
}

function buildRewardRow(reward: Reward): RewardRow {
  const hasProgress = reward.type === 'group' && reward.endedAt === null;
  return { id: reward.id, type: hasProgress ? 'groupReward' : 'compactReward', reward };
}

function buildGroupRows(rewards: Reward[], isPremium: boolean): RewardRow[] {
  if (rewards.length === 0) {
    return [buildFixedRow(isPremium ? 'groupEmpty' : 'groupLocked')];
  }
  const rows = rewards.map(buildRewardRow);
  return isPremium ? rows : [buildFixedRow('groupPaused'), ...rows];
}

/** The sections of the Rewards tab, flattened for one virtualized list. */
export function buildRewardRows({
  currentRewards,
  endedRewards,
  isPremium,
  now,
}: RewardRowSources): RewardRow[] {
  // The two listeners report separately, so a reward that has just ended can be in both lists.
  const endedIds = new Set(endedRewards.map(({ id }) => id));
  const rewards = sortRewards(currentRewards, now).filter(({ id }) => !endedIds.has(id));
  const groupRewards = rewards.filter(({ type }) => type === 'group');
  const individualRewards = rewards.filter(({ type }) => type === 'individual');

  const groupSection = [buildFixedRow('groupHeading'), ...buildGroupRows(groupRewards, isPremium)];
  const individualSection = [
    buildFixedRow('individualHeading'),
    ...(individualRewards.length === 0 ? [buildFixedRow('individualEmpty')] : []),
    ...individualRewards.map(buildRewardRow),
  ];
  const isGroupSectionLocked = !isPremium && groupRewards.length === 0;

  return [
    ...(isGroupSectionLocked
      ? [...individualSection, ...groupSection]
      : [...groupSection, ...individualSection]),
    ...(endedRewards.length > 0 ? [buildFixedRow('endedHeading')] : []),
    ...endedRewards.map(buildRewardRow),
  ];
}
