export interface CalendarEvent {
  title: string;
  startAt: number;
  endAt: number;
}

/** The device's calendar. Every call about events rejects without the permission. */
export interface CalendarService {
  getPermission(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Prompts where the system still allows it. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** False for an event that the user has deleted in their calendar app. */
  hasEvent(eventId: string): Promise<boolean>;
  /** Resolves to the event's id. Rejects with NO_WRITABLE_CALENDAR when there is none. */
  createEvent(event: CalendarEvent, notes: string): Promise<string>;
  /** Resolves to false, and changes nothing, when the event no longer exists. */
  updateEvent(eventId: string, event: CalendarEvent): Promise<boolean>;
  /** Does nothing when the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
