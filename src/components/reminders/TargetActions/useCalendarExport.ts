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
import { reconcileDevice } from '../../../redux/reminders/reconcileDevice';
import { selectHasCalendarAccess } from '../../../redux/reminders/reminderStatusSlice';
import { showToast } from '../../../toast/showToast';
import { isPlanLimitError } from '../../plans/PlanLimitNotice/PlanLimitNotice';
import { useCalendarItems, type CalendarItem, type CalendarItems } from './useCalendarItems';

type CalendarSheet =
  | { name: 'explanation' | 'denied' | 'scope' | 'date' | 'options' }
  | { name: 'limit'; error: DomainError };

export interface CalendarExportFlow extends CalendarItems {
  /** `inaccessible`: exported, but the event cannot be checked or updated without the permission. */
  status: 'notExported' | 'exported' | 'inaccessible';
  sheet: CalendarSheet | null;
  isRunning: boolean;
  /** Starts the first step for the current `status`. */
  startFlow(): void;
  continueAfterExplanation(): void;
  exportItem(item: CalendarItem): void;
  exportAt(time: number): void;
  removeEvents(): void;
  setSheet(sheet: CalendarSheet | null): void;
}

/** The steps of Add to calendar: explanation, permission, a scope or a date, and the export. */
export function useCalendarExport(
  target: ReminderTarget,
  document: TargetDocument,
  now: number,
): CalendarExportFlow {
  const { calendar } = useServices();
  const dispatch = useAppDispatch();
  const { exportableItems, link } = useCalendarItems(target, document, now);
  const hasAccess = useAppSelector(selectHasCalendarAccess);
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);
  const { run: runStep, isRunning } = useAsyncAction(runWithPermission);
  const exportStart = useAsyncAction(startCalendarExport, { requiresConnection: true });

  async function runWithPermission(step: () => Promise<void>): Promise<void> {
    if (await calendar.requestPermission()) {
      await step();
    } else {
      setSheet({ name: 'denied' });
    }
  }

  async function saveItem(item: CalendarItem, time = getTargetTime(item.document)): Promise<void> {
    if (time === null) {
      return;
    }
    try {
      await dispatch(exportToCalendar(item.target, item.document, time));
      showToast({
        tone: 'success',
        title: 'Saved to your calendar',
        message:
          item.target.targetType === 'taskSeries'
            ? 'Later dates are added as they come up.'
            : formatDayAndTime(time, Date.now()),
      });
    } catch (cause) {
      const error = convertToDomainError(cause);
      if (!isPlanLimitError(error)) {
        throw error;
      }
      setSheet({ name: 'limit', error });
    }
  }

  async function saveOrPrompt(): Promise<void> {
    if (target.targetType === 'fulfillment') {
      setSheet({ name: 'date' });
    } else if (exportableItems.length > 1) {
      setSheet({ name: 'scope' });
    } else {
      await saveItem(exportableItems[0] ?? { target, document });
    }
  }

  async function startCalendarExport(): Promise<void> {
    if ((await calendar.getPermission()) === 'undetermined') {
      setSheet({ name: 'explanation' });
    } else {
      await runWithPermission(saveOrPrompt);
    }
  }

  async function deleteEvents(): Promise<void> {
    await dispatch(removeFromCalendar(link?.target ?? target));
    showToast({ tone: 'success', title: 'Removed from your calendar' });
  }

  const linkStatus = hasAccess ? 'exported' : 'inaccessible';
  return {
    status: link ? linkStatus : 'notExported',
    exportableItems,
    link,
    sheet,
    isRunning: isRunning || exportStart.isRunning,
    setSheet,
    startFlow() {
      if (!link) {
        void exportStart.run();
      } else if (hasAccess) {
        setSheet({ name: 'options' });
      } else {
        void runStep(() => dispatch(reconcileDevice({ isFullRun: true })));
      }
    },
    continueAfterExplanation() {
      setSheet(null);
      void runStep(saveOrPrompt);
    },
    exportItem: item => runStep(() => saveItem(item)),
    exportAt: time => runStep(() => saveItem({ target, document }, time)),
    removeEvents: () => runStep(deleteEvents),
  };
}
