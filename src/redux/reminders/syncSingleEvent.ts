import {
  canExportTarget,
  getTargetTime,
  isTargetObsolete,
  isTargetParticipant,
  type TargetDocument,
} from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { buildCalendarEvent, buildEventReference } from './buildCalendarEvent';
import { calendarLinkSaved, type CalendarLink } from './calendarLinksSlice';
import { unlinkEvents } from './unlinkEvents';

/** Moves or deletes the event of a task, reward or redemption. */
export function syncSingleEvent(
  link: CalendarLink,
  document: TargetDocument,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { calendar } }) => {
    const { target, events, isParticipant } = link;
    const event = events?.[0];
    if (!event) {
      return;
    }
    const userId = selectUserId(getState());
    const now = Date.now();
    // The date of a fulfillment is the admin's own choice.
    const time = target.targetType === 'fulfillment' ? event.startAt : getTargetTime(document);
    const hasLeft = isParticipant && !isTargetParticipant(document, userId);
    if (time === null || hasLeft || !canExportTarget(document, userId, now)) {
      // A past event keeps its link for as long as its task may be reopened with a new deadline.
      if (event.startAt > now || hasLeft || isTargetObsolete(document, userId, now)) {
        await dispatch(unlinkEvents(link));
      }
      return;
    }

    const fields = buildCalendarEvent(target.targetType, document, time);
    const expectedEvent = buildEventReference(event.id, fields);
    if (!isDeepEqual(expectedEvent, event)) {
      const isUpdated = await calendar.updateEvent(event.id, fields);
      dispatch(calendarLinkSaved({ ...link, events: isUpdated ? [expectedEvent] : null }));
    }
  };
}
