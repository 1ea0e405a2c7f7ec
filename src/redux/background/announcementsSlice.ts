import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

export const announcementsSchema = z.object({
  /** Activity up to this `createdAt` has been announced. */
  activityTime: z.number(),
  /** By group id: messages up to this `sentAt` have been announced. */
  messageTimes: z.record(z.string(), z.number()),
});

const initialState: z.infer<typeof announcementsSchema> = { activityTime: 0, messageTimes: {} };

/** What this device has told the user of, in the open app or in a notification. In server times. */
export const announcementsSlice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    activityAnnounced(state, { payload: notifications }: PayloadAction<{ createdAt: number }[]>) {
      const times = notifications.map(({ createdAt }) => createdAt);
      state.activityTime = Math.max(state.activityTime, ...times);
    },
    messagesAnnounced(
      state,
      { payload: messages }: PayloadAction<{ groupId: string; sentAt: number }[]>,
    ) {
      for (const { groupId, sentAt } of messages) {
        state.messageTimes[groupId] = Math.max(state.messageTimes[groupId] ?? 0, sentAt);
      }
    },
  },
  selectors: {
    selectAnnouncedActivityTime: state => state.activityTime,
    selectAnnouncedMessageTime: (state, groupId: string) => state.messageTimes[groupId] ?? 0,
  },
});

export const { activityAnnounced, messagesAnnounced } = announcementsSlice.actions;
export const { selectAnnouncedActivityTime, selectAnnouncedMessageTime } =
  announcementsSlice.selectors;
