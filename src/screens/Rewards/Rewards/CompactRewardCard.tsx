import { getMissingStars, getRewardStatus, type Reward } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RedemptionDraft } from '../../../components/rewards/RewardSheets/RedeemSheet';
import { REWARD_APPEARANCES } from '../../../components/rewards/RewardStatusBadge/rewardAppearances';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatNumber, formatStars, joinDetails } from '../../../format';
import { describeRewardStatus, formatRewardCash } from '../../../format/formatRewards';
import { useStarTransfer } from '../../../hooks/actions/useStarTransfer';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './CompactRewardCard.styles';
import { RewardTitleRow } from './RewardTitleRow';

interface RewardPriceProps {
  reward: Reward;
  starBalance: number;
  now: number;
}

interface CompactRewardCardProps extends RewardPriceProps {
  onRedeem(draft: RedemptionDraft): void;
}

function RewardPrice({ reward, starBalance, now }: RewardPriceProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { sizes } = useAppTheme();
  const { cost, stock, cashAmount, currency, expiresAt } = reward;
  const missingStars = getMissingStars(cost, starBalance);
  const details = [
    cashAmount !== null && formatRewardCash(cashAmount, currency),
    missingStars > 0 && `${formatNumber(missingStars)} more to go`,
    stock !== null && `${formatNumber(stock)} left`,
  ].filter(Boolean);
  return (
    <>
      <View style={styles.price}>
        <StarIcon size={sizes.iconSmall} />
        <AppText
          variant="caption"
          tone="secondary"
          aria-label={[formatStars(cost), ...details].join(', ')}
          style={styles.priceText}
        >
          {joinDetails(formatNumber(cost), ...details)}
        </AppText>
      </View>
      {expiresAt !== null && (
        <AppText variant="caption" tone="secondary">
          {describeRewardStatus(reward, now)}
        </AppText>
      )}
    </>
  );
}

/** An individual reward, or an ended reward of either type. */
export const CompactRewardCard = memo(function CompactRewardCard({
  reward,
  starBalance,
  now,
  onRedeem,
}: CompactRewardCardProps): ReactElement {
  const { id: rewardId, groupId, title } = reward;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { disabledReason } = useStarTransfer('redeemReward', { subjectId: rewardId, title });
  const status = getRewardStatus(reward, now);
  const isAvailable = status === 'available';
  const { label, tone, isDimmed } = REWARD_APPEARANCES[status];

  return (
    <Card
      variant={isDimmed ? 'muted' : 'surface'}
      onPress={() => navigation.navigate('RewardDetail', { groupId, rewardId })}
      action={
        isAvailable && (
          <Button
            size="small"
            variant={getMissingStars(reward.cost, starBalance) > 0 ? 'tint' : 'primary'}
            label="Redeem"
            accessibilityLabel={`Redeem ${title}`}
            disabled={!!disabledReason}
            onPress={() => onRedeem({ reward, starBalance })}
          />
        )
      }
      // Offline, the section's heading gives the reason once for every card.
      footer={isOnline && !!disabledReason && <FieldMessage hint={disabledReason} />}
    >
      <RewardTitleRow
        reward={reward}
        isDimmed={isDimmed}
        subtitle={
          isAvailable ? (
            <RewardPrice reward={reward} starBalance={starBalance} now={now} />
          ) : (
            describeRewardStatus(reward, now)
          )
        }
        trailing={!isAvailable && status !== 'expired' && <Badge label={label} tone={tone} />}
      />
    </Card>
  );
});
