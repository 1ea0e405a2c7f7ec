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
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useStyles } from '../../../theme';
import { DeleteReminderSheet } from './DeleteReminderSheet';
import { ReminderListItem } from './ReminderListItem';
import { buildStyles } from './RemindersScreen.styles';
import { useReminderRows, type ReminderRow } from './useReminderRows';

export function RemindersScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const now = useNow();
  const { rows, ...loadState } = useReminderRows(now);
  const [rowToDelete, setRowToDelete] = useState<ReminderRow | null>(null);

  const hasRows = rows.length > 0;
  const openEditor = (): void => navigation.navigate('ReminderEditor', {});

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title="Reminders"
          subtitle="For tasks and rewards"
          actions={
            hasRows && (
              <IconButton icon={Plus} label="Add reminder" variant="primary" onPress={openEditor} />
            )
          }
        />
      }
    >
      {hasRows ? (
        <CardList
          hasTabBar
          data={rows}
          getItemType={row => ('heading' in row ? 'heading' : 'reminder')}
          renderItem={({ item: row }) =>
            'heading' in row ? (
              <SectionTitle variant="overline" title={row.heading} style={styles.heading} />
            ) : (
              <ReminderListItem row={row} now={now} onDelete={setRowToDelete} />
            )
          }
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <NotificationAccessNotice style={styles.notice} />
            </View>
          }
          ListFooterComponent={
            <View style={styles.listFooter}>
              <LoadFallback state={loadState} />
            </View>
          }
        />
      ) : (
        <ScrollableLoadFallback hasTabBar state={loadState}>
          <EmptyState
            emoji="⏰"
            title="No reminders yet"
            text="Get a nudge before a task is due or a reward expires."
            actions={<Button icon={Plus} label="Add reminder" onPress={openEditor} />}
          />
        </ScrollableLoadFallback>
      )}
      {rowToDelete && (
        <DeleteReminderSheet row={rowToDelete} onClose={() => setRowToDelete(null)} />
      )}
    </Screen>
  );
}
