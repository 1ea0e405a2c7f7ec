import type { Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber, formatStars } from '../../format';
import { useStyles } from '../../theme';
import { EmojiTile } from '../EmojiTile/EmojiTile';
import { ListRow } from '../ListRow/ListRow';
import { StarPill } from '../StarPill/StarPill';
import { buildStyles } from './PaymentSummary.styles';

interface PaymentSummaryProps {
  reward: Reward;
  stars: number;
  starBalance: number;
}

/** What the user is about to pay for, and what it leaves them. */
export function PaymentSummary({ reward, stars, starBalance }: PaymentSummaryProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.summary}>
      <ListRow
        isCompact
        leading={<EmojiTile emoji={reward.emoji} variant="surface" />}
        title={reward.title}
        titleLineCount={3}
        subtitle={
          stars > starBalance
            ? `You have ${formatStars(starBalance)}`
            : `You keep ${formatNumber(starBalance - stars)} of ${formatStars(starBalance)}`
        }
        trailing={<StarPill stars={stars} />}
      />
    </View>
  );
}
