import type { Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnimatedNumber } from '../../../components/ui/AnimatedNumber/AnimatedNumber';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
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
      <Card variant="onTint" contentStyle={styles.totals}>
        {totals.map(({ label, stars }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatStars(stars)}`}
            style={styles.total}
          >
            <AppText variant="heading" tone="onTint">
              {formatNumber(stars)}
            </AppText>
            <AppText variant="caption" tone="onTint">
              {label}
            </AppText>
          </View>
        ))}
      </Card>
    </HeroPanel>
  );
}
