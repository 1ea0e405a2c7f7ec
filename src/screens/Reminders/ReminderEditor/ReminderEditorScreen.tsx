import { reminderTargetSchema, type Reminder } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildMyRemindersQuery } from '../../../queries/reminderQueries';
import type { RootScreenProps } from '../../../routes/routes';
import { ReminderForm } from './ReminderForm';

const DEFAULT_OFFSET_MINUTES = 60;
const DEFAULT_FULFILLMENT_OFFSET_MINUTES = 24 * 60;

export function ReminderEditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ReminderEditor'>): ReactElement {
  const { reminderId } = params;
  const reminders = useQuery(buildMyRemindersQuery(useUserId()));
  // The form outlives a deletion by the server, and then explains that its target has finished.
  const [reminder, setReminder] = useState<Reminder>();
  const loadedReminder = reminders.documents.find(({ id }) => id === reminderId);
  if (loadedReminder && !reminder) {
    setReminder(loadedReminder);
  }

  const defaultOffsetMinutes =
    params.targetType === 'fulfillment'
      ? DEFAULT_FULFILLMENT_OFFSET_MINUTES
      : DEFAULT_OFFSET_MINUTES;
  const title = reminderId ? 'Edit reminder' : 'New reminder';

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {reminderId && !reminder ? (
        <ScrollableLoadFallback state={reminders}>
          <EmptyState
            emoji="⏰"
            title="This reminder was deleted"
            actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
          />
        </ScrollableLoadFallback>
      ) : (
        <ReminderForm
          reminderId={reminderId}
          defaultValues={{
            target: reminderTargetSchema.safeParse(reminder ?? params).data ?? null,
            offsetMinutes: String(reminder?.offsetMinutes ?? defaultOffsetMinutes),
            repeat: reminder?.repeat ?? 'none',
          }}
        />
      )}
    </Screen>
  );
}
