import { isTargetParticipant, isTransientError } from '@tallystar/domain';
import type { CalendarService } from '../../services/calendar/CalendarService';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectIsOnline, selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import {
  calendarLinkRemoved,
  calendarLinkSaved,
  selectCalendarLinks,
  type CalendarLink,
} from './calendarLinksSlice';
import { calendarAccessRead } from './reminderStatusSlice';
import { syncSeriesEvents } from './syncSeriesEvents';
import { syncSingleEvent } from './syncSingleEvent';
import { hasDocument, selectTargetSnapshot } from './targetSelectors';
import { unlinkEvents } from './unlinkEvents';

/** A task does not record who has left it, so the link records that the user was on it. */
function recordParticipation(link: CalendarLink): AppThunk {
  return (dispatch, getState) => {
    const { document } = selectTargetSnapshot(getState(), link.target);
    if (
      !link.isParticipant &&
      document &&
      isTargetParticipant(document, selectUserId(getState()))
    ) {
      dispatch(calendarLinkSaved({ ...link, isParticipant: true }));
    }
  };
}

async function areAllEventsDeleted(
  calendar: CalendarService,
  link: CalendarLink,
): Promise<boolean> {
  const results = await Promise.all(link.events?.map(({ id }) => calendar.hasEvent(id)) ?? []);
  return results.length > 0 && !results.includes(true);
}

function reconcileLink(link: CalendarLink, isFullRun: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { calendar } }) => {
    const isDeletedByUser = isFullRun && (await areAllEventsDeleted(calendar, link));
    const snapshot = selectTargetSnapshot(getState(), link.target);
    if (isDeletedByUser || (snapshot.isLive && snapshot.document === null)) {
      await dispatch(unlinkEvents(link));
    } else if (snapshot.isLive && hasDocument(snapshot)) {
      await dispatch(
        link.target.targetType === 'taskSeries'
          ? syncSeriesEvents(link, snapshot)
          : syncSingleEvent(link, snapshot.document),
      );
    }
  };
}

function releaseReservation({ target }: CalendarLink): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { commands } }) => {
    try {
      await commands.runCommand('releaseCalendarExport', target);
    } catch (error) {
      // A definite error means that the membership or the group is gone, with its reservations.
      if (isTransientError(error)) {
        throw error;
      }
    }
    dispatch(calendarLinkRemoved(target));
  };
}

export function reconcileCalendar(isFullRun: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { calendar, errorReporter }, signal }) => {
    const getLinks = (): CalendarLink[] => selectCalendarLinks(getState());
    if (getLinks().length === 0) {
      return;
    }
    getLinks().forEach(link => dispatch(recordParticipation(link)));

    const hasAccess = (await calendar.getPermission()) === 'granted';
    dispatch(calendarAccessRead(hasAccess));
    if (hasAccess) {
      const activeLinks = getLinks().filter(({ events }) => events !== null);
      await reportFailures(
        errorReporter,
        'reconcileLink',
        activeLinks.map(link => dispatch(reconcileLink(link, isFullRun))),
      );
    }
    if (selectIsOnline(getState()) && !signal.aborted) {
      const unusedLinks = getLinks().filter(({ events }) => events === null);
      await reportFailures(
        errorReporter,
        'releaseReservation',
        unusedLinks.map(link => dispatch(releaseReservation(link))),
      );
    }
  };
}
