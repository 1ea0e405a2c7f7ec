import {
  isEligible,
  listVisibleRewards,
  sortRewards,
  type Membership,
  type Reward,
} from '@tallystar/domain';

type FixedRowType =
  | 'partialNotice'
  | 'groupHeading'
  | 'groupLocked'
  | 'groupPaused'
  | 'groupEmpty'
  | 'individualHeading'
  | 'individualEmpty'
  | 'othersHeading'
  | 'endedHeading';

export type RewardRow =
  | { id: string; type: FixedRowType }
  | { id: string; type: 'groupReward' | 'compactReward'; reward: Reward };

interface RewardRowSources {
  currentRewards: Reward[];
  endedRewards: Reward[];
  isPartial: boolean;
  membership: Membership;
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

function buildOptionalSection(heading: FixedRowType, rewards: Reward[]): RewardRow[] {
  return rewards.length > 0 ? [buildFixedRow(heading), ...rewards.map(buildRewardRow)] : [];
}

/** The sections of the Rewards tab, flattened for one virtualized list. */
export function buildRewardRows({
  currentRewards,
  endedRewards,
  isPartial,
  membership,
  isPremium,
  now,
}: RewardRowSources): RewardRow[] {
  // The two listeners report separately, so a reward that has just ended can be in both lists.
  const endedIds = new Set(endedRewards.map(({ id }) => id));
  const rewards = sortRewards(listVisibleRewards(currentRewards, membership), now).filter(
    ({ id }) => !endedIds.has(id),
  );
  const groupRewards = rewards.filter(({ type }) => type === 'group');
  const individualRewards = rewards.filter(
    reward => reward.type === 'individual' && isEligible(reward, membership.userId),
  );
  const othersRewards = rewards.filter(reward => !isEligible(reward, membership.userId));

  const groupSection = [buildFixedRow('groupHeading'), ...buildGroupRows(groupRewards, isPremium)];
  const individualSection = [
    buildFixedRow('individualHeading'),
    ...(individualRewards.length === 0 ? [buildFixedRow('individualEmpty')] : []),
    ...individualRewards.map(buildRewardRow),
  ];
  const isGroupSectionLocked = !isPremium && groupRewards.length === 0;
  // The locked section is an upgrade offer, which a child must not see.
  const lockedSection = membership.isManaged ? [] : groupSection;

  return [
    ...(isPartial ? [buildFixedRow('partialNotice')] : []),
    ...(isGroupSectionLocked
      ? [...individualSection, ...lockedSection]
      : [...groupSection, ...individualSection]),
    ...buildOptionalSection('othersHeading', othersRewards),
    ...buildOptionalSection('endedHeading', listVisibleRewards(endedRewards, membership)),
  ];
}
