import type { Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatNumber, formatStars, joinDetails } from '../../../format';
import { describeRewardStatus, formatRewardCash } from '../../../format/formatRewards';
import { useEligibleNames } from '../../../hooks/rewards/useEligibleNames';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './RewardPrice.styles';

interface RewardPriceProps {
  reward: Reward;
  /** The user's balance while it is below the cost, and otherwise null. */
  savedStars: number | null;
  isPinned: boolean;
  now: number;
}

export function RewardPrice({ reward, savedStars, isPinned, now }: RewardPriceProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { sizes } = useAppTheme();
  const eligibleNames = useEligibleNames(reward);
  const { cost, stock, cashAmount, currency, expiresAt } = reward;
  const prefix = savedStars === null ? '' : `${formatNumber(savedStars)} of `;
  const details = [
    cashAmount !== null && formatRewardCash(cashAmount, currency),
    stock !== null && `${formatNumber(stock)} left`,
    isPinned ? 'your goal' : eligibleNames !== null && `for ${eligibleNames}`,
  ].filter(Boolean);
  return (
    <>
      <View style={styles.price}>
        <StarIcon size={sizes.iconSmall} />
        <AppText
          variant="caption"
          tone="secondary"
          aria-label={[prefix + formatStars(cost), ...details].join(', ')}
          style={styles.priceText}
        >
          {joinDetails(prefix + formatNumber(cost), ...details)}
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
