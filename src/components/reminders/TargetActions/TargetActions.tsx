import {
  findReminderTargetError,
  getReminderTarget,
  isTask,
  type ReminderTarget,
  type TargetDocument,
} from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeNextTrigger } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useTargetSnapshot } from '../../../hooks/reminders/useTargetSnapshot';
import { hasDocument } from '../../../redux/reminders/targetSelectors';
import { useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { IconButton } from '../../ui/IconButton/IconButton';
import { CalendarSheets } from './CalendarSheets';
import { ReminderOptionsSheet } from './ReminderOptionsSheet';
import { buildStyles } from './TargetActions.styles';
import { useCalendarExport } from './useCalendarExport';
import { useNextReminder, type NextReminder } from './useNextReminder';

interface TargetActionsProps {
  target: ReminderTarget;
  variant: 'buttons' | 'icons';
  /** The look of the `icons` variant: `surface` in a header, `subtle` on a card. */
  iconVariant?: 'surface' | 'subtle';
}

const CALENDAR_LABELS = {
  notExported: { label: 'Add to calendar', icon: CalendarPlus },
  exported: { label: 'In your calendar', icon: CalendarCheck },
  inaccessible: { label: 'No calendar access', icon: CalendarOff },
};

function getReminderLabel(
  nextReminder: NextReminder | undefined,
  now: number,
): { label: string; icon: LucideIcon } {
  switch (nextReminder?.status) {
    case undefined:
      return { label: 'Add reminder', icon: AlarmClock };
    case 'set':
      return { label: describeNextTrigger(nextReminder.triggerAt, now), icon: AlarmClock };
    case 'off':
      return { label: 'Reminder off', icon: BellOff };
    case 'failed':
      return { label: 'Reminder not set', icon: BellOff };
  }
}

/** Add reminder and Add to calendar. It renders nothing when neither applies to `target`. */
export function TargetActions({ target, ...variants }: TargetActionsProps): ReactElement | null {
  const { document } = useTargetSnapshot(target);
  const { isAdmin } = useGroup(target.groupId);
  if (!document || (target.targetType === 'fulfillment' && !isAdmin)) {
    return null;
  }
  // The key resets the state when a list recycles the row for another target.
  return (
    <LoadedTargetActions key={document.id} target={target} document={document} {...variants} />
  );
}

function LoadedTargetActions({
  target,
  document,
  variant,
  iconVariant = 'surface',
}: TargetActionsProps & { document: TargetDocument }): ReactElement | null {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const now = useNow();
  const flow = useCalendarExport(target, document, now);
  const reminderTarget = isTask(document) ? getReminderTarget(document) : target;
  const reminderSnapshot = useTargetSnapshot(reminderTarget);
  const nextReminder = useNextReminder([target, reminderTarget], now);
  const [isReminderSheetVisible, setIsReminderSheetVisible] = useState(false);

  const isReminderSet = nextReminder?.status === 'set';
  const isInCalendar = flow.status === 'exported';
  const hasReminderControl =
    nextReminder !== undefined ||
    (hasDocument(reminderSnapshot) && !findReminderTargetError(reminderSnapshot, userId, now));
  const hasCalendarControl = flow.status !== 'notExported' || flow.exportableItems.length > 0;
  if (!hasReminderControl && !hasCalendarControl) {
    return null;
  }

  const reminderControl = {
    ...getReminderLabel(nextReminder, now),
    onPress: () =>
      nextReminder
        ? setIsReminderSheetVisible(true)
        : navigation.navigate('ReminderEditor', reminderTarget),
  };
  const calendarControl = {
    ...CALENDAR_LABELS[flow.status],
    isLoading: flow.isRunning,
    // An icon has no room for the reason, so it stays enabled and a tap shows it.
    disabled: variant === 'buttons' && !isOnline && flow.status === 'notExported',
    onPress: flow.startFlow,
  };

  return (
    <View style={styles[variant]}>
      {variant === 'icons' ? (
        <>
          {hasReminderControl && (
            <IconButton {...reminderControl} variant={isReminderSet ? 'primary' : iconVariant} />
          )}
          {hasCalendarControl && (
            <IconButton {...calendarControl} variant={isInCalendar ? 'primary' : iconVariant} />
          )}
        </>
      ) : (
        <>
          <ButtonRow>
            {hasReminderControl && (
              <Button
                {...reminderControl}
                size="small"
                variant={isReminderSet ? 'tint' : 'surface'}
              />
            )}
            {hasCalendarControl && (
              <Button
                {...calendarControl}
                size="small"
                variant={isInCalendar ? 'tint' : 'surface'}
              />
            )}
          </ButtonRow>
          {hasCalendarControl && calendarControl.disabled && (
            <AppText variant="caption" tone="secondary" isCentered>
              Reconnect to add this to your calendar.
            </AppText>
          )}
        </>
      )}
      {nextReminder && isReminderSheetVisible && (
        <ReminderOptionsSheet
          target={reminderTarget}
          nextReminder={nextReminder}
          now={now}
          onClose={() => setIsReminderSheetVisible(false)}
        />
      )}
      <CalendarSheets target={target} flow={flow} now={now} />
    </View>
  );
}
