import { getRewardStatus, isGoal, type Membership, type Reward } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PendingStarsNotice } from '../../../components/outbox/PendingStarsNotice/PendingStarsNotice';
import { RewardProgressBar } from '../../../components/rewards/RewardProgressBar/RewardProgressBar';
import { REWARD_APPEARANCES } from '../../../components/rewards/RewardStatusBadge/rewardAppearances';
import { RewardStatusBadge } from '../../../components/rewards/RewardStatusBadge/RewardStatusBadge';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { TextField } from '../../../components/ui/TextField/TextField';
import { formatNumber, joinDetails } from '../../../format';
import { describeRewardStatus } from '../../../format/formatRewards';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { usePendingStars } from '../../../hooks/outbox/usePendingStars';
import {
  useContributionField,
  type ContributionDraft,
} from '../../../hooks/rewards/useContributionField';
import { useStyles } from '../../../theme';
import { buildStyles } from './GroupRewardCard.styles';
import { RewardTitleRow } from './RewardTitleRow';
import { ShareLegend } from './ShareLegend';

interface GroupRewardCardProps {
  reward: Reward;
  membership: Membership;
  isPremium: boolean;
  now: number;
  onContribute(draft: ContributionDraft): void;
}

/** Above this cost the total takes two lines, which leaves room for the title. */
const MAX_SINGLE_LINE_COST = 999;

export const GroupRewardCard = memo(function GroupRewardCard({
  reward,
  membership,
  isPremium,
  now,
  onContribute,
}: GroupRewardCardProps): ReactElement {
  const { id: rewardId, groupId, title, cost } = reward;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { text, setText, isDisabled, message, previewStars, draft } = useContributionField(
    reward,
    membership.starBalance,
  );
  const hasPendingStars = usePendingStars(groupId, rewardId) > 0;
  const isPinned = isGoal(reward, membership, now);
  const status = getRewardStatus(reward, now);
  const { isDimmed } = REWARD_APPEARANCES[status];
  const canContribute = status === 'available' && isPremium;

  const contributeControls = (
    <>
      <View style={styles.controls}>
        <TextField
          isLabelHidden
          label={`Stars for ${title}`}
          placeholder="0"
          inputMode="numeric"
          selectTextOnFocus
          leading={<StarIcon />}
          value={text}
          onChangeText={setText}
          disabled={isDisabled}
          style={styles.amountField}
          inputStyle={styles.amountInput}
        />
        <Button
          label="Contribute"
          accessibilityLabel={`Contribute to ${title}`}
          disabled={!draft}
          onPress={() => draft && onContribute(draft)}
          style={styles.contributeButton}
        />
      </View>
      {message && (
        <AppText variant="caption" tone={message.tone}>
          {message.text}
        </AppText>
      )}
    </>
  );

  return (
    <Card
      variant={isDimmed ? 'muted' : 'surface'}
      onPress={() => navigation.navigate('RewardDetail', { groupId, rewardId })}
      footer={
        hasPendingStars ? (
          <PendingStarsNotice groupId={groupId} rewardId={rewardId} />
        ) : (
          canContribute && contributeControls
        )
      }
    >
      <RewardTitleRow
        reward={reward}
        isDimmed={isDimmed}
        isPinned={isPinned}
        subtitle={joinDetails(describeRewardStatus(reward, now), isPinned && 'your goal')}
        trailing={
          <AppText variant="heading" tone={isDimmed ? 'secondary' : 'default'} style={styles.total}>
            {formatNumber(reward.contributedStars)}
            <AppText variant="caption" tone="secondary">
              {`${cost > MAX_SINGLE_LINE_COST ? '\n' : ' '}/ ${formatNumber(cost)}`}
            </AppText>
          </AppText>
        }
      />
      <RewardProgressBar
        reward={reward}
        previewStars={canContribute ? previewStars : 0}
        isDimmed={isDimmed}
      />
      {reward.shares.length > 0 && <ShareLegend reward={reward} />}
      {status !== 'available' && (
        <View style={styles.statusRow}>
          <RewardStatusBadge status={status} />
        </View>
      )}
    </Card>
  );
});
