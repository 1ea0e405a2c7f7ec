import type { Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StreakPill } from '../../../components/statistics/StreakPill/StreakPill';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatCount, formatStars } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useStreak } from '../../../hooks/statistics/useStreak';
import { useStyles } from '../../../theme';
import { buildStyles } from './GroupBalance.styles';

interface GroupBalanceProps {
  membership: Membership;
  groupLabel?: string;
}

/** The user's balance and streak in one group, as a link to their Star history. */
export function GroupBalance({ membership, groupLabel }: GroupBalanceProps): ReactElement {
  const { groupId, userId, starBalance } = membership;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const streakDayCount = useStreak(groupId, userId);
  const accessibilityLabel = [
    groupLabel ? `Your stars in ${groupLabel}` : 'Your stars',
    formatStars(starBalance),
    streakDayCount && `streak of ${formatCount(streakDayCount, 'day')}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('StarHistory', { groupId, userId })}
      style={[styles.button, !!groupLabel && styles.labeled]}
    >
      {!!groupLabel && (
        <AppText variant="captionStrong" tone="onTint">
          {groupLabel}
        </AppText>
      )}
      <View style={styles.pills}>
        <StarPill stars={starBalance} isAnimated />
        <StreakPill dayCount={streakDayCount} isOnTint={!groupLabel} />
      </View>
    </AppPressable>
  );
}
