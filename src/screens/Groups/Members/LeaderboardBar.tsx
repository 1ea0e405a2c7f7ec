import type { LeaderboardRow } from '@tallystar/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { SegmentedProgressBar } from '../../../components/ui/SegmentedProgressBar/SegmentedProgressBar';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatNumber, formatStars } from '../../../format';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './LeaderboardBar.styles';

interface LeaderboardBarProps {
  row: LeaderboardRow;
  label: string;
  /** The stars of rank 1, which fill the bar. */
  maxStars: number;
}

export function LeaderboardBar({ row, label, maxStars }: LeaderboardBarProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { userId, displayName, colorIndex } = row.membership;
  const isRanked = row.stars > 0;
  const rankLabel = isRanked ? `Rank ${row.rank}` : 'Unranked';
  return (
    <View
      accessible
      aria-label={`${rankLabel}, ${label}, ${formatStars(row.stars)} earned`}
      style={styles.row}
    >
      <View style={styles.rank}>
        {row.rank === 1 ? (
          <Trophy size={sizes.icon} color={colors.starOutline} />
        ) : (
          <AppText variant="label" tone="secondary">
            {isRanked ? row.rank : '–'}
          </AppText>
        )}
      </View>
      <Avatar name={displayName} colorIndex={colorIndex} />
      <View aria-hidden style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {label}
          </AppText>
          <StarIcon size={sizes.iconSmall} />
          <AppText variant="label">{formatNumber(row.stars)}</AppText>
        </View>
        <SegmentedProgressBar
          label={label}
          segments={[{ id: userId, value: row.stars, colorIndex }]}
          total={maxStars}
        />
      </View>
    </View>
  );
}
