import type { AppThunk } from '../store';
import { calendarLinkSaved, type CalendarLink } from './calendarLinksSlice';

/** Deletes the events of `link` after `startTime`. Earlier ones stay in the calendar as history. */
export function unlinkEvents(link: CalendarLink, startTime = Date.now()): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { calendar } }) => {
    const events = link.events?.filter(({ startAt }) => startAt > startTime) ?? [];
    await Promise.all(events.map(({ id }) => calendar.deleteEvent(id)));
    dispatch(calendarLinkSaved({ ...link, events: null }));
  };
}
