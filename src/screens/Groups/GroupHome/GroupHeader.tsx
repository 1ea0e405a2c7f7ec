import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatCount, formatStars, joinDetails } from '../../../format';
import { ROLE_LABELS } from '../../../format/roleLabels';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import type { GroupTabParams } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { buildStyles } from './GroupHeader.styles';
import { LapseLink } from './LapseLink';
import { QueueLinks } from './QueueLinks';

interface GroupHeaderProps {
  groupId: string;
  tabName: keyof GroupTabParams | undefined;
}

/** In a narrow window, a balance of this size leaves no room for the title in the top row. */
const MIN_WIDE_BALANCE = 10_000;
/** The longest group name that fits beside the balance at the regular title size. */
const MAX_TITLE_LENGTHS = { narrow: 8, regular: 12 };

export function GroupHeader({ groupId, tabName }: GroupHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const { group, membership, isAdmin } = useGroup(groupId);
  if (!group || !membership) {
    return <ScreenHeader variant="tinted" title="Group" onBack={navigation.goBack} />;
  }

  const { userId, role, starBalance } = membership;
  const memberCount = formatCount(group.memberIds.length, 'member');
  const hasTitleRow = isNarrow && starBalance >= MIN_WIDE_BALANCE;
  const roleLabel = ROLE_LABELS[role];
  const titles = {
    title: group.name,
    isTitleCompact: group.name.length > MAX_TITLE_LENGTHS[isNarrow ? 'narrow' : 'regular'],
    subtitle: isNarrow && !hasTitleRow ? roleLabel : joinDetails(roleLabel, memberCount),
  };
  return (
    <ScreenHeader
      {...(!hasTitleRow && titles)}
      variant="tinted"
      onBack={navigation.goBack}
      actions={
        <>
          <AppPressable
            aria-label={`${formatStars(starBalance)}, Star history`}
            onPress={() => navigation.navigate('StarHistory', { groupId, userId })}
            style={[styles.balance, isNarrow && styles.narrowBalance]}
          >
            <View aria-hidden>
              <StarPill size={isNarrow ? 'small' : 'large'} stars={starBalance} />
            </View>
          </AppPressable>
          <IconButton
            icon={Users}
            label="Members"
            onPress={() => navigation.navigate('Members', { groupId })}
          />
        </>
      }
    >
      {hasTitleRow && (
        <View>
          <AppText role="heading" variant="title" tone="onTint" numberOfLines={1}>
            {titles.title}
          </AppText>
          <AppText variant="caption" tone="onTint">
            {titles.subtitle}
          </AppText>
        </View>
      )}
      {tabName !== 'Chat' && isAdmin && <QueueLinks groupId={groupId} />}
      {tabName === 'Tasks' && <LapseLink group={group} />}
    </ScreenHeader>
  );
}
