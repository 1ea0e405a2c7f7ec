import { isTargetFinished, listSeriesCalendarDates, type TargetState } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { buildCalendarEvent, buildEventNotes, buildEventReference } from './buildCalendarEvent';
import { calendarLinkSaved, type CalendarLink, type EventReference } from './calendarLinksSlice';
import type { TargetSnapshot } from './targetSelectors';
import { unlinkEvents } from './unlinkEvents';

/**
 * Keeps one event for each known future date of a series. A recurring event could not follow
 * turns, skips and absences.
 */
export function syncSeriesEvents(
  link: CalendarLink,
  snapshot: TargetSnapshot & TargetState,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { calendar } }) => {
    const now = Date.now();
    if (isTargetFinished(snapshot.document, now)) {
      return dispatch(unlinkEvents(link));
    }
    const expectedEvents = listSeriesCalendarDates(
      snapshot,
      selectUserId(getState()),
      link.isParticipant,
      now,
    )
      .map(date => buildCalendarEvent(date.targetType, date, date.targetAt))
      .filter(({ startAt }) => startAt > now);
    let events = link.events?.filter(({ startAt }) => startAt > now) ?? [];

    // Each step is saved, so that a failure in a later one leaves no event without a reference.
    function replaceReference(id: string, ...references: EventReference[]): void {
      events = [...events.filter(event => event.id !== id), ...references];
      dispatch(calendarLinkSaved({ ...link, events }));
    }

    const obsoleteEvents = events.filter(
      event => !expectedEvents.some(({ startAt }) => startAt === event.startAt),
    );
    for (const { id } of obsoleteEvents) {
      await calendar.deleteEvent(id);
      replaceReference(id);
    }
    for (const fields of expectedEvents) {
      const event = events.find(({ startAt }) => startAt === fields.startAt);
      if (!event) {
        const id = await calendar.createEvent(fields, buildEventNotes(snapshot.groupName));
        replaceReference(id, buildEventReference(id, fields));
      } else if (!isDeepEqual(event, buildEventReference(event.id, fields))) {
        // An event that the user has deleted keeps its reference, so it is not created again.
        await calendar.updateEvent(event.id, fields);
        replaceReference(event.id, buildEventReference(event.id, fields));
      }
    }
    if (link.events === null) {
      // A new link also stays while its series has no date, as during a pause.
      dispatch(calendarLinkSaved({ ...link, events }));
    }
  };
}
