import type {
  CalendarEvent,
  CalendarService,
} from '../../../src/services/calendar/CalendarService';
import { openStoredValue } from './openStoredValue';

type StoredEvent = CalendarEvent & { id: string; notes: string };

/** Keeps its events in localStorage, under `preview/calendarEvents`. */
export function createBrowserCalendar(isDenied: () => boolean): CalendarService {
  const wasRequested = openStoredValue('calendarRequested', false);
  const events = openStoredValue<StoredEvent[]>('calendarEvents', []);

  function readEvents(): StoredEvent[] {
    if (isDenied()) {
      throw new Error('The calendar permission is denied');
    }
    return events.read();
  }

  async function hasEvent(eventId: string): Promise<boolean> {
    return readEvents().some(({ id }) => id === eventId);
  }

  return {
    async getPermission() {
      if (isDenied()) {
        return 'denied';
      }
      return wasRequested.read() ? 'granted' : 'undetermined';
    },
    async requestPermission() {
      wasRequested.write(true);
      return !isDenied();
    },
    hasEvent,
    async createEvent(event, notes) {
      const id = crypto.randomUUID();
      events.write([...readEvents(), { ...event, id, notes }]);
      return id;
    },
    async updateEvent(eventId, changes) {
      events.write(
        readEvents().map(event => (event.id === eventId ? { ...event, ...changes } : event)),
      );
      return hasEvent(eventId);
    },
    deleteEvent: async eventId => events.write(readEvents().filter(({ id }) => id !== eventId)),
  };
}
