import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSameTarget, reminderTargetSchema, type ReminderTarget } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { STORAGE_VERSION } from '../../services/storage/userStorage';

/** A link outlives a sign-out, so it holds a checksum of the event's text and never the text. */
const eventReferenceSchema = z.object({
  id: z.string(),
  startAt: z.number(),
  titleChecksum: z.number(),
});

export type EventReference = z.infer<typeof eventReferenceSchema>;

const calendarLinkSchema = z.object({
  target: reminderTargetSchema,
  /** As last written to the calendar. Null while only a reservation is left to release. */
  events: z.nullable(z.array(eventReferenceSchema)),
  /** True once the user has been an enrollee or assignee. Only their own work then has events. */
  isParticipant: z.boolean(),
});

/** Ties a target to its events in this device's calendar and to its share of the group's quota. */
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

export const calendarLinksSchema = z.object({ links: z.array(calendarLinkSchema) });

const initialState: z.infer<typeof calendarLinksSchema> = { links: [] };

function omitLink(links: CalendarLink[], target: ReminderTarget): CalendarLink[] {
  return links.filter(link => !isSameTarget(link.target, target));
}

export const calendarLinksSlice = createSlice({
  name: 'calendarLinks',
  initialState,
  reducers: {
    calendarLinkSaved(state, { payload: link }: PayloadAction<CalendarLink>) {
      state.links = [...omitLink(state.links, link.target), link];
    },
    calendarLinkRemoved(state, { payload: target }: PayloadAction<ReminderTarget>) {
      state.links = omitLink(state.links, target);
    },
  },
  selectors: {
    selectCalendarLinks: state => state.links,
    selectCalendarLink: (state, target: ReminderTarget) =>
      state.links.find(link => isSameTarget(link.target, target)),
  },
});

export const { calendarLinkSaved, calendarLinkRemoved } = calendarLinksSlice.actions;
export const { selectCalendarLinks, selectCalendarLink } = calendarLinksSlice.selectors;

/** Outside the user's storage, so that the links survive a sign-out as their events do. */
export function getCalendarKeyPrefix(userId: string): string {
  return `${STORAGE_VERSION}/calendars/${userId}/`;
}

export function eraseCalendarLinks(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.removeItem(getCalendarKeyPrefix(userId) + calendarLinksSlice.name);
}
