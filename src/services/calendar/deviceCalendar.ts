import { DomainError } from '@tallystar/domain';
import CalendarEvents, { type CalendarEventWritable } from 'react-native-calendar-events';
import type { CalendarEvent, CalendarService } from './CalendarService';

/** Android parses only this format, with milliseconds and `Z`. */
function encodeDates({ startAt, endAt }: CalendarEvent): CalendarEventWritable {
  return { startDate: new Date(startAt).toISOString(), endDate: new Date(endAt).toISOString() };
}

/** Without a `calendarId`, Android writes to calendar 1 whether or not it exists. */
async function findWritableCalendarId(): Promise<string> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  const calendar = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
  if (!calendar) {
    throw new DomainError(
      'NO_WRITABLE_CALENDAR',
      `None of calendarCount=${calendars.length} allows modifications`,
    );
  }
  return calendar.id;
}

async function hasEvent(eventId: string): Promise<boolean> {
  return Boolean(await CalendarEvents.findEventById(eventId));
}

export const deviceCalendar: CalendarService = {
  async getPermission() {
    const status = await CalendarEvents.checkPermissions();
    if (status === 'undetermined') {
      return status;
    }
    return status === 'authorized' ? 'granted' : 'denied';
  },

  requestPermission: async () => (await CalendarEvents.requestPermissions()) === 'authorized',

  hasEvent,

  async createEvent(event, notes) {
    return CalendarEvents.saveEvent(event.title, {
      ...encodeDates(event),
      calendarId: await findWritableCalendarId(),
      // iOS reads `notes`, and Android reads `description`.
      notes,
      description: notes,
    });
  },

  async updateEvent(eventId, event) {
    // Android reports success for an update of a deleted event.
    if (!(await hasEvent(eventId))) {
      return false;
    }
    await CalendarEvents.saveEvent(event.title, { ...encodeDates(event), id: eventId });
    return true;
  },

  async deleteEvent(eventId) {
    if (!(await hasEvent(eventId))) {
      return;
    }
    const isRemoved = await CalendarEvents.removeEvent(eventId);
    if (!isRemoved) {
      throw new DomainError('DEVICE_FAILURE', `eventId=${eventId} was not removed`);
    }
  },
};
