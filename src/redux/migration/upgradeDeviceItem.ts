import type { ReminderTarget } from '@tallystar/domain';
import * as z from 'zod/mini';
import { parseStoredValue } from '../../services/storage/parseStoredValue';
import type { CalendarLink, EventReference } from '../reminders/calendarLinksSlice';
import type { StoredItem } from './upgradeUserItem';

interface CalendarLinkV1 {
  userId: string;
  target: ReminderTarget;
  event: EventReference | null;
}

const reminderDeviceSchema = z.object({ calendarLinks: z.string() });
const calendarLinksSchema = z.array(z.object({ userId: z.string() }));

function upgradeCalendarLink({ target, event }: CalendarLinkV1): CalendarLink {
  return { target, events: event && [event], isParticipant: false };
}

/** Format 1 kept every user's links in one item. redux-persist stores each field as JSON. */
function extractCalendarLinks(text: string): StoredItem[] {
  const slice = parseStoredValue<{ calendarLinks: string }>(text, reminderDeviceSchema);
  const allLinks =
    parseStoredValue<CalendarLinkV1[]>(slice?.calendarLinks ?? null, calendarLinksSchema) ?? [];
  return [...new Set(allLinks.map(({ userId }) => userId))].map(userId => {
    const links = allLinks.filter(link => link.userId === userId).map(upgradeCalendarLink);
    return [`calendars/${userId}/calendarLinks`, JSON.stringify({ links: JSON.stringify(links) })];
  });
}

/** The format 2 items that replace one format 1 item that belongs to no user. */
export function upgradeDeviceItem(key: string, text: string): StoredItem[] {
  return [[key, text], ...(key === 'reminderDevice' ? extractCalendarLinks(text) : [])];
}
