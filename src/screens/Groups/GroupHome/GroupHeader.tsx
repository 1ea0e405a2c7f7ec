import ChartColumn from 'lucide-react-native/icons/chart-column';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatStars } from '../../../format';
import { ROLE_LABELS } from '../../../format/roleLabels';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { GroupTabParams } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { buildStyles } from './GroupHeader.styles';
import { LapseLink } from './LapseLink';
import { QueueLinks } from './QueueLinks';

interface GroupHeaderProps {
  groupId: string;
  tabName: keyof GroupTabParams | undefined;
}

// Outside these limits the balance leaves no room for the name beside it, and moves below it.
const MIN_INLINE_WINDOW_WIDTH = 375;
const MAX_INLINE_BALANCE = 999;
/** The longest group name that fits beside the balance at the regular title size. */
const MAX_REGULAR_TITLE_LENGTH = 7;

const TEXT_PROPS = { tone: 'onTint', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

export function GroupHeader({ groupId, tabName }: GroupHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { group, membership, isAdmin } = useGroup(groupId);
  if (!group || !membership) {
    return <ScreenHeader isDense variant="tinted" title="Group" onBack={navigation.goBack} />;
  }

  const { userId, role, starBalance, isManaged } = membership;
  const isStacked = width / fontScale < MIN_INLINE_WINDOW_WIDTH || starBalance > MAX_INLINE_BALANCE;
  const isTitleCompact = isStacked || group.name.length > MAX_REGULAR_TITLE_LENGTH;
  const balance = (
    <AppPressable
      aria-label={`${formatStars(starBalance)}, Star history`}
      onPress={() => navigation.navigate('StarHistory', { groupId, userId })}
      style={styles.balance}
    >
      <View aria-hidden>
        <StarPill size={isStacked ? 'small' : 'large'} stars={starBalance} />
      </View>
    </AppPressable>
  );

  return (
    <ScreenHeader
      isDense
      variant="tinted"
      onBack={navigation.goBack}
      titleContent={
        <View style={styles.title}>
          <AppText
            {...TEXT_PROPS}
            role="heading"
            variant={isTitleCompact ? 'subheading' : 'title'}
            numberOfLines={isStacked ? 1 : 2}
          >
            {group.name}
          </AppText>
          <View style={isStacked && styles.stackedRow}>
            {isStacked && balance}
            <AppText {...TEXT_PROPS} variant="caption" numberOfLines={1} style={styles.role}>
              {ROLE_LABELS[role]}
            </AppText>
          </View>
        </View>
      }
      actions={
        <>
          {!isStacked && balance}
          <IconButton
            icon={ChartColumn}
            label="Insights"
            onPress={() => navigation.navigate('Insights', { groupId })}
          />
          <IconButton
            icon={Users}
            label="Members"
            onPress={() => navigation.navigate('Members', { groupId })}
          />
        </>
      }
    >
      {tabName !== 'Chat' && isAdmin && <QueueLinks groupId={groupId} />}
      {tabName === 'Tasks' && !isManaged && <LapseLink group={group} />}
    </ScreenHeader>
  );
}
