import type { Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnimatedNumber } from '../../../components/ui/AnimatedNumber/AnimatedNumber';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { StatGrid } from '../../../components/ui/StatGrid/StatGrid';
import { formatNumber, formatStars } from '../../../format';
import { useStyles } from '../../../theme';
import { buildStyles } from './StarHistory.styles';

const BALANCE_ICON_SIZE = 42;

export function StarTotals({ membership }: { membership: Membership }): ReactElement {
  const styles = useStyles(buildStyles);
  const { starBalance } = membership;
  const totals = [
    { label: 'Earned', stars: membership.earnedStars },
    { label: 'Spent', stars: membership.spentStars },
    { label: 'Contributed', stars: membership.contributedStars },
  ];
  return (
    <HeroPanel>
      <View accessible aria-label={`Balance: ${formatStars(starBalance)}`} style={styles.balance}>
        <StarIcon size={BALANCE_ICON_SIZE} />
        <AnimatedNumber variant="hero" tone="onTint" value={starBalance} />
      </View>
      <StatGrid
        items={totals.map(({ label, stars }) => ({
          label,
          value: formatNumber(stars),
          accessibilityLabel: `${label}: ${formatStars(stars)}`,
        }))}
      />
    </HeroPanel>
  );
}
