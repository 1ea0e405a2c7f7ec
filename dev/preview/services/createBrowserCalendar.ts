import type {
  CalendarEvent,
  CalendarService,
} from '../../../src/services/calendar/CalendarService';
import { openStoredValue } from './openStoredValue';

type StoredEvent = CalendarEvent & { id: string; notes: string };

/** Keeps its events in localStorage, under `preview/calendarEvents`. */
export function createBrowserCalendar(): CalendarService {
  const wasRequested = openStoredValue('calendarRequested', false);
  const events = openStoredValue<StoredEvent[]>('calendarEvents', []);

  async function hasEvent(eventId: string): Promise<boolean> {
    return events.read().some(({ id }) => id === eventId);
  }

  return {
    getPermission: async () => (wasRequested.read() ? 'granted' : 'undetermined'),
    async requestPermission() {
      wasRequested.write(true);
      return true;
    },
    hasEvent,
    async createEvent(event, notes) {
      const id = crypto.randomUUID();
      events.write([...events.read(), { ...event, id, notes }]);
      return id;
    },
    async updateEvent(eventId, changes) {
      events.write(
        events.read().map(event => (event.id === eventId ? { ...event, ...changes } : event)),
      );
      return hasEvent(eventId);
    },
    deleteEvent: async eventId => events.write(events.read().filter(({ id }) => id !== eventId)),
  };
}
