import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '../../../components/accounts/UserAvatar/UserAvatar';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { TodaySummaryCard } from '../../../components/today/TodaySummaryCard/TodaySummaryCard';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useNow } from '../../../hooks/common/useNow';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useProfile } from '../../../hooks/session/useProfile';
import { useStyles } from '../../../theme';
import { CreateGroupSheet } from './CreateGroupSheet';
import { formatGreeting } from './formatGreeting';
import { GroupListItem } from './GroupListItem';
import { buildStyles } from './GroupsScreen.styles';
import { JoinGroupSheet } from './JoinGroupSheet';

export function GroupsScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const now = useNow();
  const isManaged = useIsManaged();
  const displayName = useProfile().document?.displayName;
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);
  const [isJoinSheetVisible, setIsJoinSheetVisible] = useState(false);

  const membershipsQuery = useMyMemberships();
  const memberships = useMemo(
    () => [...membershipsQuery.documents].sort((first, second) => first.joinedAt - second.joinedAt),
    [membershipsQuery.documents],
  );

  const groupActions = !isManaged && (
    <ButtonRow>
      <Button icon={Plus} label="Create group" onPress={() => setIsCreateSheetVisible(true)} />
      <Button
        icon={Ticket}
        label="Join by code"
        variant="tint"
        onPress={() => setIsJoinSheetVisible(true)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={displayName ?? 'Welcome'}
          subtitle={formatGreeting(now)}
          actions={
            <AppPressable
              aria-label="Your profile"
              onPress={() => navigation.navigate('MainTabs', { screen: 'Profile' })}
            >
              <UserAvatar size="large" />
            </AppPressable>
          }
        />
      }
    >
      {memberships.length > 0 ? (
        <CardList
          hasTabBar
          data={memberships}
          renderItem={({ item }) => <GroupListItem membership={item} now={now} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <TodaySummaryCard />
              <SectionTitle title="Your groups" />
            </View>
          }
          ListFooterComponent={<View style={styles.listFooter}>{groupActions}</View>}
        />
      ) : (
        <ScrollableLoadFallback state={membershipsQuery} hasTabBar>
          <EmptyState
            emoji="🏡"
            title="No groups yet"
            text="Start one for your family, flat or club, or join one with a code."
            actions={groupActions}
          />
        </ScrollableLoadFallback>
      )}
      <CreateGroupSheet
        isVisible={isCreateSheetVisible}
        onClose={() => setIsCreateSheetVisible(false)}
      />
      <JoinGroupSheet isVisible={isJoinSheetVisible} onClose={() => setIsJoinSheetVisible(false)} />
    </Screen>
  );
}
