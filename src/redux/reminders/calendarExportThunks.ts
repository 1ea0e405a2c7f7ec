import { isTargetParticipant, type ReminderTarget, type TargetDocument } from '@tallystar/domain';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { buildCalendarEvent, buildEventNotes, buildEventReference } from './buildCalendarEvent';
import { calendarLinkSaved, selectCalendarLink } from './calendarLinksSlice';
import { enqueueDeviceOperation, reconcileDevice } from './reconcileDevice';
import { syncSeriesEvents } from './syncSeriesEvents';
import { selectTargetSnapshot } from './targetSelectors';
import { unlinkEvents } from './unlinkEvents';

/** Runs `operation` and then the reconciler, which releases a reservation left without an event. */
function changeCalendar(operation: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return dispatch =>
    enqueueDeviceOperation('calendar', () => dispatch(operation)).finally(() => {
      void dispatch(reconcileDevice());
    });
}

/**
 * Creates the event of `target` at `time`, or updates the existing one. A series gets an event at
 * each of its dates instead. It needs the permission.
 */
export function exportToCalendar(
  target: ReminderTarget,
  document: TargetDocument,
  time: number,
): AppThunk<Promise<void>> {
  return changeCalendar(async (dispatch, getState, { services: { calendar, commands } }) => {
    const link = {
      target,
      events: selectCalendarLink(getState(), target)?.events ?? null,
      isParticipant: isTargetParticipant(document, selectUserId(getState())),
    };
    // The link is stored first, so that a reservation whose reply was lost is also released.
    dispatch(calendarLinkSaved(link));
    await commands.runCommand('reserveCalendarExport', target);

    const snapshot = { ...selectTargetSnapshot(getState(), target), document };
    if (target.targetType === 'taskSeries') {
      return dispatch(syncSeriesEvents(link, snapshot));
    }
    const savedEvent = link.events?.[0];
    const fields = buildCalendarEvent(target.targetType, document, time);
    const id =
      savedEvent && (await calendar.updateEvent(savedEvent.id, fields))
        ? savedEvent.id
        : await calendar.createEvent(fields, buildEventNotes(snapshot.groupName));
    dispatch(calendarLinkSaved({ ...link, events: [buildEventReference(id, fields)] }));
  });
}

/** Also deletes a past event. Works offline: the reservation is released on reconnecting. */
export function removeFromCalendar(target: ReminderTarget): AppThunk<Promise<void>> {
  return changeCalendar(async (dispatch, getState) => {
    const link = selectCalendarLink(getState(), target);
    if (link) {
      await dispatch(unlinkEvents(link, 0));
    }
  });
}
