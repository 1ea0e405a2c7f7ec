import { isPremiumGroup } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { PartialListNotice } from '../../../components/common/PartialListNotice/PartialListNotice';
import { FundingCelebration } from '../../../components/rewards/FundingCelebration/FundingCelebration';
import { LockedRewardsCard } from '../../../components/rewards/LockedRewardsCard/LockedRewardsCard';
import { ContributeSheet } from '../../../components/rewards/RewardSheets/ContributeSheet';
import { useRedeemFlow } from '../../../components/rewards/RewardSheets/useRedeemFlow';
import { CardList } from '../../../components/ui/CardList/CardList';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useNow } from '../../../hooks/common/useNow';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { ContributionDraft } from '../../../hooks/rewards/useContributionField';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { buildCurrentRewardsQuery, buildEndedRewardsQuery } from '../../../queries/rewardQueries';
import { buildRewardRows, type RewardRow } from './buildRewardRows';
import { CompactRewardCard } from './CompactRewardCard';
import { EmptyRewardsCard } from './EmptyRewardsCard';
import { GroupRewardCard } from './GroupRewardCard';
import { IndividualRewardsHeading } from './IndividualRewardsHeading';

/** Room between the caret of a Contribute field and the keyboard, for the field's message. */
const CARET_BOTTOM_OFFSET = 72;

function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CARET_BOTTOM_OFFSET} {...props} />;
}

export function RewardsScreen({ groupId }: { groupId: string }): ReactElement {
  const now = useNow();
  const { group, membership, isAdmin, ...groupState } = useGroup(groupId);
  const currentRewards = useQuery(buildCurrentRewardsQuery(groupId));
  const endedRewards = usePagedQuery(buildEndedRewardsQuery(groupId));
  const { openRedeemSheet, redeemOverlays } = useRedeemFlow();
  const [contributionDraft, setContributionDraft] = useState<ContributionDraft | null>(null);
  useHeaderToasts();

  if (!group || !membership || currentRewards.status !== 'ready') {
    return (
      <ScrollableLoadFallback hasTabBar state={group && membership ? currentRewards : groupState} />
    );
  }

  const isPremium = isPremiumGroup(group, now);
  const cardProps = { membership, now };

  function renderRow({ item: row }: { item: RewardRow }): ReactElement {
    switch (row.type) {
      case 'partialNotice':
        return <PartialListNotice isPartial />;
      case 'groupHeading':
        return <SectionTitle title="Together" />;
      case 'groupLocked':
        return <LockedRewardsCard groupId={groupId} />;
      case 'groupPaused':
        return <LockedRewardsCard groupId={groupId} hasLapsed />;
      case 'groupEmpty':
        return <EmptyRewardsCard groupId={groupId} type="group" isAdmin={isAdmin} />;
      case 'groupReward':
        return (
          <GroupRewardCard
            key={row.id}
            reward={row.reward}
            {...cardProps}
            isPremium={isPremium}
            onContribute={setContributionDraft}
          />
        );
      case 'individualHeading':
        return <IndividualRewardsHeading groupId={groupId} />;
      case 'individualEmpty':
        return <EmptyRewardsCard groupId={groupId} type="individual" isAdmin={isAdmin} />;
      case 'othersHeading':
        return <SectionTitle title="For others" />;
      case 'endedHeading':
        return <SectionTitle title="Ended" />;
      case 'compactReward':
        return <CompactRewardCard reward={row.reward} {...cardProps} onRedeem={openRedeemSheet} />;
    }
  }

  return (
    <>
      <CardList
        hasTabBar
        data={buildRewardRows({
          currentRewards: currentRewards.documents,
          endedRewards: endedRewards.documents,
          isPartial: currentRewards.isPartial,
          membership,
          isPremium,
          now,
        })}
        getItemType={row => row.type}
        renderItem={renderRow}
        renderScrollComponent={KeyboardScrollView}
        ListFooterComponent={<PagingIndicator paging={endedRewards} />}
      />
      {redeemOverlays}
      {contributionDraft && (
        <ContributeSheet {...contributionDraft} onClose={() => setContributionDraft(null)} />
      )}
      <FundingCelebration rewards={currentRewards.documents} />
    </>
  );
}
