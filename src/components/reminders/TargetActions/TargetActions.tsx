import {
  getTargetStatus,
  getTargetTime,
  type ReminderTarget,
  type TargetDocument,
} from '@tallystar/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useTargetSnapshot } from '../../../hooks/reminders/useTargetSnapshot';
import { useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { IconButton } from '../../ui/IconButton/IconButton';
import { CalendarSheets } from './CalendarSheets';
import { buildStyles } from './TargetActions.styles';
import { useCalendarExport } from './useCalendarExport';

interface TargetActionsProps {
  target: ReminderTarget;
  variant: 'buttons' | 'icons';
  /** The look of the `icons` variant: `surface` in a header, `subtle` on a card. */
  iconVariant?: 'surface' | 'subtle';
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
  const flow = useCalendarExport(target, document);

  const isPending = getTargetStatus(document, userId, now) === 'pending';
  const isInCalendar = flow.eventAt !== undefined;
  if (!isPending && !isInCalendar) {
    return null;
  }
  const hasCalendarControl =
    isInCalendar || target.targetType === 'fulfillment' || (getTargetTime(document) ?? 0) > now;

  const reminderControl = {
    label: 'Add reminder',
    icon: AlarmClock,
    onPress: () => navigation.navigate('ReminderEditor', target),
  };
  const calendarControl = {
    label: isInCalendar ? 'In your calendar' : 'Add to calendar',
    icon: isInCalendar ? CalendarCheck : CalendarPlus,
    isLoading: flow.isRunning,
    // An icon has no room for the reason, so it stays enabled and a tap shows it.
    disabled: variant === 'buttons' && !isOnline && !isInCalendar,
    onPress: isInCalendar ? () => flow.setSheet({ name: 'options' }) : flow.startExport,
  };

  return (
    <View style={styles[variant]}>
      {variant === 'icons' ? (
        <>
          {isPending && <IconButton {...reminderControl} variant={iconVariant} />}
          {hasCalendarControl && (
            <IconButton {...calendarControl} variant={isInCalendar ? 'primary' : iconVariant} />
          )}
        </>
      ) : (
        <>
          <ButtonRow>
            {isPending && <Button {...reminderControl} size="small" variant="surface" />}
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
      <CalendarSheets target={target} flow={flow} now={now} />
    </View>
  );
}
