import type { ReactElement } from 'react';
import { DayList } from '../../../components/common/DayList/DayList';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useOpenNotification } from '../../../hooks/notifications/useOpenNotification';
import { ActivityRow } from './ActivityRow';
import { useActivity } from './useActivity';

export function ActivityScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { notifications, hasUnread, markingAllRead } = useActivity();
  const openNotification = useOpenNotification();
  // The newest page is empty when all of it belongs to groups that the user has left.
  const hasList = notifications.documents.length > 0 || notifications.hasMore;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title="Activity"
          subtitle={hasUnread && !isOnline ? 'Reconnect to mark read' : 'In your groups'}
          actions={
            hasUnread && (
              <Button
                label="Mark all read"
                variant="tint"
                size="small"
                disabled={!isOnline}
                isLoading={markingAllRead.isRunning}
                onPress={markingAllRead.run}
              />
            )
          }
        />
      }
    >
      {hasList ? (
        <DayList
          hasTabBar
          pages={notifications}
          getTime={({ createdAt }) => createdAt}
          renderRow={notification => (
            <ActivityRow notification={notification} onOpen={openNotification} />
          )}
        />
      ) : (
        <ScrollableLoadFallback hasTabBar state={notifications}>
          <EmptyState
            emoji="📬"
            title="No activity yet"
            text="Approvals, rewards and news from your groups will show up here."
            actions={
              <Button
                label="Go to your groups"
                variant="tint"
                onPress={() => navigation.navigate('MainTabs', { screen: 'Groups' })}
              />
            }
          />
        </ScrollableLoadFallback>
      )}
    </Screen>
  );
}
