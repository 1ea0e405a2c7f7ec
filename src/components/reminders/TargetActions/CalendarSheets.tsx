import type { ReminderTarget } from '@tallystar/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../../format';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { DateSheet } from '../../forms/DateSheet/DateSheet';
import { PlanLimitNotice } from '../../plans/PlanLimitNotice/PlanLimitNotice';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet/ActionSheet';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';
import { PermissionSheet } from '../../ui/PermissionSheet/PermissionSheet';
import type { CalendarExportFlow } from './useCalendarExport';

interface CalendarSheetsProps {
  target: ReminderTarget;
  flow: CalendarExportFlow;
  now: number;
}

const PERMISSION_REASONS = [
  {
    icon: CalendarClock,
    title: 'Dates that keep up',
    text: 'If a date changes, Tallystar moves the event.',
  },
  {
    icon: ShieldCheck,
    title: 'Your plans stay private',
    text: 'Tallystar only looks at the events it added.',
  },
];

const OCCURRENCE_OPTION = { label: 'This one', icon: CalendarPlus };
const SERIES_OPTION = {
  label: 'The whole series',
  icon: Repeat,
  description: 'Follows turns and pauses, and counts as one item',
};

/** The sheet of the current step of `flow`. */
export function CalendarSheets({ target, flow, now }: CalendarSheetsProps): ReactElement | null {
  const systemSettings = useAsyncAction(useServices().openSystemSettings);
  const offlineReason = useOfflineReason();
  const { sheet, link } = flow;
  const eventAt = link?.events?.[0]?.startAt;
  const eventLabel = eventAt === undefined ? undefined : formatDayAndTime(eventAt, now);
  const closeSheet = (): void => flow.setSheet(null);

  const changeDateAction: SheetAction = {
    label: 'Change date',
    icon: CalendarClock,
    disabledReason: offlineReason,
    onPress: () => flow.setSheet({ name: 'date' }),
  };
  const removeAction: SheetAction = {
    label: 'Remove',
    icon: Trash,
    isDestructive: true,
    onPress: flow.removeEvents,
  };

  switch (sheet?.name) {
    case undefined:
      return null;
    case 'explanation':
      return (
        <PermissionSheet
          isVisible
          title="Use your calendar"
          reasons={PERMISSION_REASONS}
          onContinue={flow.continueAfterExplanation}
          onSkip={closeSheet}
          onClose={closeSheet}
        />
      );
    case 'denied':
      return (
        <ConfirmSheet
          isVisible
          title="Calendar access is off"
          message="Tallystar needs full access to your calendar to add, move and remove its events. Allow it in your device's settings, then try again."
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={() => {
            closeSheet();
            void systemSettings.run();
          }}
          onClose={closeSheet}
        />
      );
    case 'scope':
      return (
        <ActionSheet
          isVisible
          title="Add to calendar"
          actions={flow.exportableItems.map(item => ({
            ...(item.target.targetType === 'taskSeries' ? SERIES_OPTION : OCCURRENCE_OPTION),
            onPress: () => flow.exportItem(item),
          }))}
          onClose={closeSheet}
        />
      );
    case 'date':
      return (
        <DateSheet
          isVisible
          title="Fulfillment date"
          mode="datetime"
          value={eventAt ?? null}
          onConfirm={flow.exportAt}
          onClose={closeSheet}
        />
      );
    case 'options':
      return (
        <ActionSheet
          isVisible
          title="In your calendar"
          subtitle={link?.target.targetType === 'taskSeries' ? 'The whole series' : eventLabel}
          actions={
            target.targetType === 'fulfillment' ? [changeDateAction, removeAction] : [removeAction]
          }
          onClose={closeSheet}
        />
      );
    case 'limit':
      return (
        <BottomSheet isVisible title="Calendar limit reached" onClose={closeSheet}>
          <PlanLimitNotice groupId={target.groupId} error={sheet.error} onNavigate={closeSheet} />
          <AppText tone="secondary">
            An item stops counting when it is finished, or when everyone has removed it. You can
            still add a reminder.
          </AppText>
        </BottomSheet>
      );
  }
}
