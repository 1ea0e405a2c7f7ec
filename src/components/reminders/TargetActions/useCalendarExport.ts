import {
  getTargetTime,
  type DomainError,
  type ReminderTarget,
  type TargetDocument,
} from '@tallystar/domain';
import { useState } from 'react';
import { convertToDomainError } from '../../../errors/convertToDomainError';
import { formatDayAndTime } from '../../../format';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import {
  exportToCalendar,
  removeFromCalendar,
} from '../../../redux/reminders/calendarExportThunks';
import { selectCalendarLink } from '../../../redux/reminders/reminderSelectors';
import { showToast } from '../../../toast/showToast';
import { isPlanLimitError } from '../../plans/PlanLimitNotice/PlanLimitNotice';

type CalendarSheet =
  { name: 'explanation' | 'denied' | 'date' | 'options' } | { name: 'limit'; error: DomainError };

export interface CalendarExportFlow {
  /** The start of the target's event, while it is in the calendar. */
  eventAt: number | undefined;
  sheet: CalendarSheet | null;
  isRunning: boolean;
  startExport(): void;
  continueAfterExplanation(): void;
  exportAt(time: number): void;
  removeEvent(): void;
  setSheet(sheet: CalendarSheet | null): void;
}

/** The steps of Add to calendar: explanation, permission, a fulfillment's date, and the export. */
export function useCalendarExport(
  target: ReminderTarget,
  document: TargetDocument,
): CalendarExportFlow {
  const { calendar } = useServices();
  const dispatch = useAppDispatch();
  const eventAt = useAppSelector(
    state => selectCalendarLink(state, target.targetId)?.event?.startAt,
  );
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);
  const { run: runStep, isRunning } = useAsyncAction((step: () => Promise<void>) => step());

  async function runWithPermission(step: () => Promise<void>): Promise<void> {
    if (await calendar.requestPermission()) {
      await step();
    } else {
      setSheet({ name: 'denied' });
    }
  }

  async function saveEvent(time: number): Promise<void> {
    try {
      await dispatch(exportToCalendar(target, document, time));
      showToast({
        tone: 'success',
        title: 'Saved to your calendar',
        message: formatDayAndTime(time, Date.now()),
      });
    } catch (cause) {
      const error = convertToDomainError(cause);
      if (!isPlanLimitError(error)) {
        throw error;
      }
      setSheet({ name: 'limit', error });
    }
  }

  async function saveOrAskForDate(): Promise<void> {
    const time = getTargetTime(document);
    if (target.targetType === 'fulfillment') {
      setSheet({ name: 'date' });
    } else if (time !== null) {
      await saveEvent(time);
    }
  }

  async function startCalendarExport(): Promise<void> {
    if ((await calendar.getPermission()) === 'undetermined') {
      setSheet({ name: 'explanation' });
    } else {
      await runWithPermission(saveOrAskForDate);
    }
  }

  async function deleteEvent(): Promise<void> {
    await dispatch(removeFromCalendar(target.targetId));
    showToast({ tone: 'success', title: 'Removed from your calendar' });
  }

  const firstStep = useAsyncAction(startCalendarExport, { requiresConnection: true });

  return {
    eventAt,
    sheet,
    isRunning: isRunning || firstStep.isRunning,
    setSheet,
    startExport: firstStep.run,
    continueAfterExplanation() {
      setSheet(null);
      void runStep(() => runWithPermission(saveOrAskForDate));
    },
    exportAt: time => runStep(() => runWithPermission(() => saveEvent(time))),
    removeEvent: () => runStep(() => runWithPermission(deleteEvent)),
  };
}
