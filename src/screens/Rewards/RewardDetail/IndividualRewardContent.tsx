import {
  getMissingStars,
  getRewardStatus,
  isEligible,
  type Membership,
  type Reward,
} from '@tallystar/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { PendingStarsNotice } from '../../../components/outbox/PendingStarsNotice/PendingStarsNotice';
import { PinGoalButton } from '../../../components/rewards/PinGoalButton/PinGoalButton';
import { SavingsProgressBar } from '../../../components/rewards/RewardProgressBar/SavingsProgressBar';
import { useRedeemFlow } from '../../../components/rewards/RewardSheets/useRedeemFlow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatStars } from '../../../format';
import { describeRewardStatus } from '../../../format/formatRewards';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useStyles } from '../../../theme';
import { buildStyles } from './RewardDetail.styles';
import { RewardHero } from './RewardHero';
import { RewardMetadata } from './RewardMetadata';
import { RewardStatusNotice } from './RewardStatusNotice';

interface IndividualRewardContentProps {
  reward: Reward;
  membership: Membership;
  now: number;
}

export function IndividualRewardContent({
  reward,
  membership: { userId, starBalance },
  now,
}: IndividualRewardContentProps): ReactElement {
  const { groupId, title, description, cost } = reward;
  const styles = useStyles(buildStyles);
  const contentStyle = useListContentStyle();
  const navigation = useAppNavigation();
  const { disabledReason } = useStarCommand('redeemReward', { subjectId: reward.id, title });
  const { openRedeemSheet, redeemOverlays } = useRedeemFlow();
  const status = getRewardStatus(reward, now);
  const isAvailable = status === 'available';
  const isOffered = isAvailable && isEligible(reward, userId);
  const missingStars = getMissingStars(cost, starBalance);
  const savingProgress =
    missingStars > 0 ? `${formatStars(missingStars)} to go` : 'You have enough stars';
  const caption = isOffered ? savingProgress : describeRewardStatus(reward, now);

  return (
    <>
      <ScrollView contentContainerStyle={contentStyle}>
        <RewardHero reward={reward} status={status} caption={caption}>
          <View style={styles.centered}>
            <StarPill size="large" stars={cost} accessibilityLabel={`Costs ${formatStars(cost)}`} />
          </View>
          {isOffered && missingStars > 0 && (
            <SavingsProgressBar isOnTint reward={reward} starBalance={starBalance} />
          )}
        </RewardHero>
        <View style={styles.sections}>
          <PendingStarsNotice groupId={groupId} rewardId={reward.id} />
          {!isAvailable && <RewardStatusNotice reward={reward} status={status} />}
          {description !== '' && <AppText>{description}</AppText>}
          <PinGoalButton reward={reward} />
          {isAvailable && <RewardMetadata reward={reward} now={now} />}
          <Button
            variant="tint"
            icon={ReceiptText}
            label="My redemptions"
            onPress={() => navigation.navigate('MyRedemptions', { groupId }, { pop: true })}
          />
        </View>
      </ScrollView>
      {isOffered && (
        <BottomActionBar hint={disabledReason ?? `You have ${formatStars(starBalance)}`}>
          <Button
            variant={missingStars > 0 ? 'muted' : 'primary'}
            label="Redeem"
            disabled={!!disabledReason}
            onPress={() => openRedeemSheet({ reward, starBalance })}
          />
        </BottomActionBar>
      )}
      {redeemOverlays}
    </>
  );
}
