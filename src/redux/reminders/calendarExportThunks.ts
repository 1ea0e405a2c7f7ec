import type { ReminderTarget, TargetDocument } from '@tallystar/domain';
import { prependGroupName } from '../../format';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { buildCalendarEvent, buildEventReference } from './buildCalendarEvent';
import { enqueueDeviceOperation, reconcileDevice } from './reconcileDevice';
import { calendarLinkSaved } from './reminderDeviceSlice';
import { selectCalendarLink, selectTargetSnapshot } from './reminderSelectors';

/** Runs `operation` and then the reconciler, which releases a reservation left without an event. */
function changeCalendar(operation: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return dispatch =>
    enqueueDeviceOperation(() => dispatch(operation)).finally(() => {
      void dispatch(reconcileDevice());
    });
}

/** Creates the event of `target` at `time`, or updates the existing one. It needs the permission. */
export function exportToCalendar(
  target: ReminderTarget,
  document: TargetDocument,
  time: number,
): AppThunk<Promise<void>> {
  return changeCalendar(async (dispatch, getState, { services: { calendar, commands } }) => {
    const userId = selectUserId(getState());
    const savedEvent = selectCalendarLink(getState(), target.targetId)?.event ?? null;
    // The link is stored first, so that a reservation whose reply was lost is also released.
    dispatch(calendarLinkSaved({ userId, target, event: savedEvent }));
    await commands.runCommand('reserveCalendarExport', target);

    const fields = buildCalendarEvent(target.targetType, document, time);
    const { groupName } = selectTargetSnapshot(getState(), target);
    const id =
      savedEvent && (await calendar.updateEvent(savedEvent.id, fields))
        ? savedEvent.id
        : await calendar.createEvent(fields, prependGroupName(groupName, 'Added by Tallystar'));
    dispatch(calendarLinkSaved({ userId, target, event: buildEventReference(id, fields) }));
  });
}

/** Works offline: the reservation is released once there is a connection. */
export function removeFromCalendar(targetId: string): AppThunk<Promise<void>> {
  return changeCalendar(async (dispatch, getState, { services: { calendar } }) => {
    const link = selectCalendarLink(getState(), targetId);
    if (link?.event) {
      await calendar.deleteEvent(link.event.id);
      dispatch(calendarLinkSaved({ ...link, event: null }));
    }
  });
}
