import {
  getTargetTime,
  isTargetFinished,
  isTargetObsolete,
  isTransientError,
} from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import type { CalendarService } from '../../services/calendar/CalendarService';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { buildCalendarEvent, buildEventReference } from './buildCalendarEvent';
import { calendarLinkRemoved, calendarLinkSaved, type CalendarLink } from './reminderDeviceSlice';
import {
  selectMyCalendarLinks,
  selectTargetSnapshot,
  type TargetSnapshot,
} from './reminderSelectors';

/** Moves or deletes the event of `link`. Resolves to the event, or to null once it is unlinked. */
async function applyTargetToEvent(
  calendar: CalendarService,
  { target, event }: CalendarLink,
  { document, isLive }: TargetSnapshot,
): Promise<CalendarLink['event']> {
  if (!event || !isLive || document === undefined) {
    return event;
  }
  const now = Date.now();
  if (document === null || isTargetFinished(document, now)) {
    if (event.startAt > now) {
      await calendar.deleteEvent(event.id);
      return null;
    }
    // A past event stays in the calendar as history.
    return document === null || isTargetObsolete(document, now) ? null : event;
  }

  // The date of a fulfillment is the admin's own choice.
  const time = target.targetType === 'fulfillment' ? event.startAt : getTargetTime(document);
  if (time === null) {
    await calendar.deleteEvent(event.id);
    return null;
  }
  const fields = buildCalendarEvent(target.targetType, document, time);
  const expectedEvent = buildEventReference(event.id, fields);
  if (isDeepEqual(expectedEvent, event)) {
    return event;
  }
  return (await calendar.updateEvent(event.id, fields)) ? expectedEvent : null;
}

function reconcileEvent(link: CalendarLink, isFullRun: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { calendar } }) => {
    const isDeletedByUser = isFullRun && link.event && !(await calendar.hasEvent(link.event.id));
    const event = isDeletedByUser
      ? null
      : await applyTargetToEvent(calendar, link, selectTargetSnapshot(getState(), link.target));
    if (event !== link.event) {
      dispatch(calendarLinkSaved({ ...link, event }));
    }
  };
}

function releaseReservation(link: CalendarLink): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { commands } }) => {
    try {
      await commands.runCommand('releaseCalendarExport', link.target);
    } catch (error) {
      // A definite error means that the membership or the group is gone, with its reservations.
      if (isTransientError(error)) {
        throw error;
      }
    }
    dispatch(calendarLinkRemoved(link));
  };
}

export function reconcileCalendar(isFullRun: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { calendar, errorReporter }, signal }) => {
    const links = selectMyCalendarLinks(getState());
    if (links.length > 0 && (await calendar.getPermission()) === 'granted') {
      await reportFailures(
        errorReporter,
        'reconcileEvent',
        links.map(link => dispatch(reconcileEvent(link, isFullRun))),
      );
    }
    if (selectIsOnline(getState()) && !signal.aborted) {
      const unusedLinks = selectMyCalendarLinks(getState()).filter(({ event }) => event === null);
      await reportFailures(
        errorReporter,
        'releaseReservation',
        unusedLinks.map(link => dispatch(releaseReservation(link))),
      );
    }
  };
}
