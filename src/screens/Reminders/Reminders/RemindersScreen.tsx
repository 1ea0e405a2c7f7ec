import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  LoadFallback,
  ScrollableLoadFallback,
} from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { NotificationAccessNotice } from '../../../components/notifications/NotificationAccess/NotificationAccessNotice';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { FloatingActionButton } from '../../../components/ui/FloatingActionButton/FloatingActionButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useReminders } from '../../../hooks/reminders/useReminders';
import { selectNotificationPermission } from '../../../redux/reminders/reminderDeviceSlice';
import { useStyles } from '../../../theme';
import { DeleteReminderSheet } from './DeleteReminderSheet';
import { listReminderRows, type ReminderRow } from './listReminderRows';
import { ReminderListItem } from './ReminderListItem';
import { buildStyles } from './RemindersScreen.styles';

export function RemindersScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const now = useNow();
  const reminders = useReminders();
  const isOff = useAppSelector(selectNotificationPermission) !== 'granted';
  const [rowToDelete, setRowToDelete] = useState<ReminderRow | null>(null);

  const rows = listReminderRows(reminders.entries, now);
  const hasRows = rows.length > 0;
  const openEditor = (): void => navigation.navigate('ReminderEditor', {});

  return (
    <Screen
      header={<ScreenHeader variant="large" title="Reminders" subtitle="For tasks and rewards" />}
    >
      {hasRows ? (
        <CardList
          hasTabBar
          hasFloatingButton
          data={rows}
          getItemType={row => ('heading' in row ? 'heading' : 'reminder')}
          renderItem={({ item: row }) =>
            'heading' in row ? (
              <SectionTitle variant="overline" title={row.heading} style={styles.heading} />
            ) : (
              <ReminderListItem row={row} isOff={isOff} now={now} onDelete={setRowToDelete} />
            )
          }
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <NotificationAccessNotice style={styles.notice} />
            </View>
          }
          ListFooterComponent={
            <View style={styles.listFooter}>
              <LoadFallback state={reminders} />
            </View>
          }
        />
      ) : (
        <ScrollableLoadFallback hasTabBar state={reminders}>
          <EmptyState
            emoji="⏰"
            title="No reminders yet"
            text="Get a nudge before a task is due or a reward expires."
            actions={<Button icon={Plus} label="Add reminder" onPress={openEditor} />}
          />
        </ScrollableLoadFallback>
      )}
      {hasRows && <FloatingActionButton label="Add reminder" onPress={openEditor} />}
      {rowToDelete && (
        <DeleteReminderSheet row={rowToDelete} onClose={() => setRowToDelete(null)} />
      )}
    </Screen>
  );
}
