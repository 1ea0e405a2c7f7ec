import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { reminderTargetSchema } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { NotificationAccess } from '../../services/notifications/NotificationScheduler';

/** A link outlives a sign-out, so it holds a checksum of the event's text and never the text. */
const eventReferenceSchema = z.object({
  id: z.string(),
  startAt: z.number(),
  titleChecksum: z.number(),
});

export type EventReference = z.infer<typeof eventReferenceSchema>;

const calendarLinkSchema = z.object({
  userId: z.string(),
  target: reminderTargetSchema,
  /** As last written to the calendar. Null while only a reservation is left to release. */
  event: z.nullable(eventReferenceSchema),
});

/** Ties a target to its event in this device's calendar and to its share of the group's quota. */
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

export const reminderDeviceSchema = z.object({
  notificationPermission: z.enum(['undetermined', 'granted', 'denied']),
  hasExactAlarms: z.boolean(),
  calendarLinks: z.array(calendarLinkSchema),
});

const initialState: z.infer<typeof reminderDeviceSchema> = {
  notificationPermission: 'undetermined',
  hasExactAlarms: true,
  calendarLinks: [],
};

function omitLink(links: CalendarLink[], { userId, target }: CalendarLink): CalendarLink[] {
  return links.filter(link => link.userId !== userId || link.target.targetId !== target.targetId);
}

/** Survives a sign-out, as the permission and the calendar's events do. */
export const reminderDeviceSlice = createSlice({
  name: 'reminderDevice',
  initialState,
  reducers: {
    notificationAccessRead(
      state,
      { payload }: PayloadAction<NotificationAccess & { wasRequested: boolean }>,
    ) {
      state.hasExactAlarms = payload.hasExactAlarms;
      if (payload.isGranted) {
        state.notificationPermission = 'granted';
      } else if (payload.wasRequested || state.notificationPermission === 'granted') {
        state.notificationPermission = 'denied';
      }
    },
    calendarLinkSaved(state, { payload: link }: PayloadAction<CalendarLink>) {
      state.calendarLinks = [...omitLink(state.calendarLinks, link), link];
    },
    calendarLinkRemoved(state, { payload: link }: PayloadAction<CalendarLink>) {
      state.calendarLinks = omitLink(state.calendarLinks, link);
    },
    accountDeleted(state, { payload: userId }: PayloadAction<string>) {
      state.calendarLinks = state.calendarLinks.filter(link => link.userId !== userId);
    },
  },
  selectors: {
    selectNotificationPermission: state => state.notificationPermission,
    selectHasExactAlarms: state => state.hasExactAlarms,
  },
});

export const { notificationAccessRead, calendarLinkSaved, calendarLinkRemoved, accountDeleted } =
  reminderDeviceSlice.actions;
export const { selectNotificationPermission, selectHasExactAlarms } = reminderDeviceSlice.selectors;
