import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '../../../components/accounts/UserAvatar/UserAvatar';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { formatNumber } from '../../../format';
import { useUserEmail } from '../../../hooks/accounts/useUserEmail';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './ProfileScreen.styles';

interface StatisticProps {
  label: string;
  /** Null while unknown. */
  count: number | null;
}

function Statistic({ label, count }: StatisticProps): ReactElement {
  return (
    <View accessible style={useStyles(buildStyles).statistic}>
      <AppText variant="heading" tone="onTint" isCentered>
        {count === null ? '–' : formatNumber(count)}
      </AppText>
      <AppText variant="caption" tone="onTint" isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function ProfileSummary({
  displayName = 'Your account',
}: {
  displayName?: string;
}): ReactElement {
  const styles = useStyles(buildStyles);
  const { colors, sizes } = useAppTheme();
  const { openSwitcher } = useAccountActions();
  const isManaged = useIsManaged();
  const email = useUserEmail();
  const { documents: memberships, status } = useMyMemberships();
  const isReady = status === 'ready';
  const groupCount = memberships.length;
  const earnedStars = memberships.reduce((total, membership) => total + membership.earnedStars, 0);

  return (
    <HeroPanel>
      <View style={styles.identity}>
        <AppPressable
          aria-label={`Switch account, ${displayName}`}
          onPress={openSwitcher}
          style={styles.switcherButton}
        >
          <UserAvatar size="huge" />
          <View style={styles.nameRow}>
            <AppText variant="title" tone="onTint" isCentered style={styles.name}>
              {displayName}
            </AppText>
            <ChevronDown size={sizes.icon} color={colors.onTint} />
          </View>
        </AppPressable>
        <AppText variant="caption" tone="onTint" isCentered style={styles.email}>
          {isManaged ? 'Child profile' : email}
        </AppText>
      </View>
      <Card variant="onTint" contentStyle={styles.statistics}>
        <Statistic
          label={groupCount === 1 ? 'Group' : 'Groups'}
          count={isReady ? groupCount : null}
        />
        <Statistic
          label={earnedStars === 1 ? 'Star earned' : 'Stars earned'}
          count={isReady ? earnedStars : null}
        />
      </Card>
    </HeroPanel>
  );
}
