import type { Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber, formatStars } from '../../../format';
import { formatRewardCash } from '../../../format/formatRewards';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { StarPill } from '../../ui/StarPill/StarPill';
import { buildStyles } from './PaymentSummary.styles';

interface PaymentSummaryProps {
  reward: Reward;
  stars: number;
  starBalance: number;
  /** Set when an admin pays for a managed member. */
  payerName?: string;
}

/** What the payer is about to pay for, and what it leaves them. */
export function PaymentSummary({
  reward,
  stars,
  starBalance,
  payerName,
}: PaymentSummaryProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const { title, cashAmount, currency } = reward;
  const [balancePrefix, remainderPrefix] = payerName
    ? [`${payerName} has`, `${payerName} keeps`]
    : ['You have', 'You keep'];
  return (
    <View style={styles.summary}>
      <ListRow
        isCompact
        leading={<EmojiTile emoji={reward.emoji} variant="surface" />}
        title={cashAmount === null ? title : `${title} · ${formatRewardCash(cashAmount, currency)}`}
        subtitle={
          stars > starBalance
            ? `${balancePrefix} ${formatStars(starBalance)}`
            : `${remainderPrefix} ${formatNumber(starBalance - stars)} of ${formatStars(starBalance)}`
        }
        trailing={!isNarrow && <StarPill stars={stars} />}
      />
    </View>
  );
}
