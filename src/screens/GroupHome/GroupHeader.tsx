import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { StarPill } from '../../components/StarPill/StarPill';
import { formatCount, formatStars } from '../../format';
import { ROLE_LABELS } from '../../format/roleLabels';
import { useGroup } from '../../hooks/groups/useGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { GroupTabParams } from '../../navigation/routes';
import { LapseLink } from './LapseLink';
import { QueueLinks } from './QueueLinks';

interface GroupHeaderProps {
  groupId: string;
  tabName: keyof GroupTabParams | undefined;
}

// In a narrow window, a balance of this size leaves no room for the title in the top row.
const NARROW_WINDOW_WIDTH = 360;
const MIN_WIDE_BALANCE = 1000;
const NO_BREAK_SPACE = '\u00a0';

export function GroupHeader({ groupId, tabName }: GroupHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { group, membership, isAdmin } = useGroup(groupId);
  if (!group || !membership) {
    return <ScreenHeader variant="tinted" onBack={navigation.goBack} />;
  }

  const { userId, role, starBalance } = membership;
  const memberCount = formatCount(group.memberIds.length, 'member').replace(' ', NO_BREAK_SPACE);
  const titles = { title: group.name, subtitle: `${ROLE_LABELS[role]} · ${memberCount}` };
  const hasTitleRow = width / fontScale < NARROW_WINDOW_WIDTH && starBalance >= MIN_WIDE_BALANCE;
  return (
    <ScreenHeader
      {...(!hasTitleRow && titles)}
      variant="tinted"
      onBack={navigation.goBack}
      actions={
        <>
          <StarPill
            size="large"
            stars={starBalance}
            accessibilityLabel={`${formatStars(starBalance)}, Star history`}
            onPress={() => navigation.navigate('StarHistory', { groupId, userId })}
          />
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
