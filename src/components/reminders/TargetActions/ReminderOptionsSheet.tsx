import type { ReminderTarget } from '@tallystar/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { describeReminderOffset, formatDayAndTime, joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet/ActionSheet';
import type { NextReminder } from './useNextReminder';

interface ReminderOptionsSheetProps {
  /** The target of a new reminder. */
  target: ReminderTarget;
  nextReminder: NextReminder;
  now: number;
  onClose: () => void;
}

export function ReminderOptionsSheet({
  target,
  nextReminder: { reminder, isDefault, triggerAt, status },
  now,
  onClose,
}: ReminderOptionsSheetProps): ReactElement {
  const navigation = useAppNavigation();

  const editAction: SheetAction = {
    label: 'Edit reminder',
    icon: AlarmClock,
    onPress: () => navigation.navigate('ReminderEditor', { reminderId: reminder.id }),
  };
  const addAction: SheetAction = {
    label: 'Add reminder',
    icon: Plus,
    description: isDefault ? 'Your own replaces the default for this task' : undefined,
    onPress: () => navigation.navigate('ReminderEditor', target),
  };
  const settingsAction: SheetAction = {
    label: 'Notification settings',
    icon: BellRing,
    description:
      status === 'set' ? 'The default reminder and quiet hours' : "See why it won't ring",
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  return (
    <ActionSheet
      isVisible
      title={isDefault ? 'Default reminder' : 'Your reminder'}
      subtitle={joinDetails(describeReminderOffset(reminder), formatDayAndTime(triggerAt, now))}
      actions={isDefault ? [addAction, settingsAction] : [editAction, addAction, settingsAction]}
      onClose={onClose}
    />
  );
}
