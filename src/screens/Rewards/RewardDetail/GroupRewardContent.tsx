import { getRemainingCost, getRewardStatus, type Reward } from '@tallystar/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { PendingStarsNotice } from '../../../components/outbox/PendingStarsNotice/PendingStarsNotice';
import { FundingCelebration } from '../../../components/rewards/FundingCelebration/FundingCelebration';
import { LockedRewardsCard } from '../../../components/rewards/LockedRewardsCard/LockedRewardsCard';
import { PinGoalButton } from '../../../components/rewards/PinGoalButton/PinGoalButton';
import { RewardProgressBar } from '../../../components/rewards/RewardProgressBar/RewardProgressBar';
import { ContributeSheet } from '../../../components/rewards/RewardSheets/ContributeSheet';
import { REWARD_APPEARANCES } from '../../../components/rewards/RewardStatusBadge/rewardAppearances';
import { AppText } from '../../../components/ui/AppText/AppText';
import { CardList } from '../../../components/ui/CardList/CardList';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatInlineDayLabel, formatNumber, formatStars, joinDetails } from '../../../format';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import {
  useContributionField,
  type ContributionDraft,
} from '../../../hooks/rewards/useContributionField';
import { buildContributionsQuery } from '../../../queries/rewardQueries';
import { useStyles } from '../../../theme';
import { ContributePanel } from './ContributePanel';
import { ContributionRow } from './ContributionRow';
import { buildStyles } from './RewardDetail.styles';
import { RewardHero } from './RewardHero';
import { RewardMetadata } from './RewardMetadata';
import { RewardStatusNotice } from './RewardStatusNotice';
import { ShareList } from './ShareList';

interface GroupRewardContentProps {
  reward: Reward;
  starBalance: number;
  isPremium: boolean;
  now: number;
}

function describeProgress(reward: Reward, now: number): string {
  if (getRewardStatus(reward, now) !== 'available') {
    return `Reached ${formatNumber(reward.contributedStars)} of ${formatStars(reward.cost)}`;
  }
  return joinDetails(
    `${formatStars(getRemainingCost(reward))} to go`,
    reward.expiresAt !== null && `ends ${formatInlineDayLabel(reward.expiresAt, now)}`,
  );
}

export function GroupRewardContent({
  reward,
  starBalance,
  isPremium,
  now,
}: GroupRewardContentProps): ReactElement {
  const { groupId, description } = reward;
  const styles = useStyles(buildStyles);
  const { getMember } = useMembers(groupId);
  const contributions = usePagedQuery(buildContributionsQuery(groupId, reward.id));
  const field = useContributionField(reward, starBalance);
  const [draft, setDraft] = useState<ContributionDraft | null>(null);
  const status = getRewardStatus(reward, now);
  const isAvailable = status === 'available';
  const canContribute = isAvailable && isPremium;
  const hasShares = reward.shares.length > 0;

  const overview = (
    <>
      <RewardHero reward={reward} status={status} caption={describeProgress(reward, now)}>
        <RewardProgressBar
          isOnTint
          reward={reward}
          previewStars={canContribute ? field.previewStars : 0}
          isDimmed={REWARD_APPEARANCES[status].isDimmed}
        />
      </RewardHero>
      <View style={styles.sections}>
        <PendingStarsNotice groupId={groupId} rewardId={reward.id} />
        {!isAvailable && <RewardStatusNotice reward={reward} status={status} />}
        {isAvailable && !isPremium && <LockedRewardsCard groupId={groupId} hasLapsed />}
        {description !== '' && <AppText>{description}</AppText>}
        {hasShares && <ShareList reward={reward} />}
        {canContribute && !hasShares && (
          <Notice icon={Sparkles} text="Nobody has chipped in yet. Be the first!" />
        )}
        <PinGoalButton reward={reward} />
        {isAvailable && <RewardMetadata reward={reward} now={now} />}
        {hasShares && <SectionTitle variant="overline" title="Contributions" />}
      </View>
    </>
  );

  return (
    <>
      <CardList
        isJoined
        data={contributions.documents}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === contributions.documents.length - 1}>
            <ContributionRow contribution={item} getMember={getMember} now={now} />
          </ListCardCell>
        )}
        ListHeaderComponent={overview}
        ListEmptyComponent={hasShares ? <LoadFallback state={contributions} /> : null}
        ListFooterComponent={<PagingIndicator paging={contributions} />}
        onEndReached={contributions.loadMore}
      />
      {canContribute && (
        <ContributePanel field={field} starBalance={starBalance} onContribute={setDraft} />
      )}
      {draft && <ContributeSheet {...draft} onClose={() => setDraft(null)} />}
      <FundingCelebration rewards={[reward]} />
    </>
  );
}
