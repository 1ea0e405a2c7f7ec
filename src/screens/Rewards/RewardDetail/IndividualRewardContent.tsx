import { getMissingStars, getRewardStatus, type Membership, type Reward } from '@tallystar/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  RedeemSheet,
  type RedemptionDraft,
} from '../../../components/rewards/RewardSheets/RedeemSheet';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { SegmentedProgressBar } from '../../../components/ui/SegmentedProgressBar/SegmentedProgressBar';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatStars } from '../../../format';
import { describeRewardStatus } from '../../../format/formatRewards';
import { useStarTransfer } from '../../../hooks/actions/useStarTransfer';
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
  membership: { userId, starBalance, colorIndex },
  now,
}: IndividualRewardContentProps): ReactElement {
  const { groupId, title, description, cost } = reward;
  const styles = useStyles(buildStyles);
  const contentStyle = useListContentStyle();
  const navigation = useAppNavigation();
  const { disabledReason } = useStarTransfer('redeemReward', { subjectId: reward.id, title });
  const [draft, setDraft] = useState<RedemptionDraft | null>(null);
  const status = getRewardStatus(reward, now);
  const isAvailable = status === 'available';
  const missingStars = getMissingStars(cost, starBalance);
  const savingProgress =
    missingStars > 0 ? `${formatStars(missingStars)} to go` : 'You have enough stars';
  const caption = isAvailable ? savingProgress : describeRewardStatus(reward, now);

  return (
    <>
      <ScrollView contentContainerStyle={contentStyle}>
        <RewardHero reward={reward} status={status} caption={caption}>
          <View style={styles.centered}>
            <StarPill size="large" stars={cost} accessibilityLabel={`Costs ${formatStars(cost)}`} />
          </View>
          {isAvailable && missingStars > 0 && (
            <SegmentedProgressBar
              isOnTint
              label={`Your stars toward ${title}`}
              total={cost}
              segments={[{ id: userId, value: starBalance, colorIndex }]}
            />
          )}
        </RewardHero>
        <View style={styles.sections}>
          {!isAvailable && <RewardStatusNotice reward={reward} status={status} />}
          {description !== '' && <AppText>{description}</AppText>}
          {isAvailable && <RewardMetadata reward={reward} now={now} />}
          <Button
            variant="surface"
            icon={ReceiptText}
            label="My redemptions"
            onPress={() => navigation.navigate('MyRedemptions', { groupId }, { pop: true })}
          />
        </View>
      </ScrollView>
      {isAvailable && (
        <BottomActionBar hint={disabledReason ?? `You have ${formatStars(starBalance)}`}>
          <Button
            variant={missingStars > 0 ? 'tint' : 'primary'}
            label="Redeem"
            disabled={!!disabledReason}
            onPress={() => setDraft({ reward, starBalance })}
          />
        </BottomActionBar>
      )}
      {draft && <RedeemSheet {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}
