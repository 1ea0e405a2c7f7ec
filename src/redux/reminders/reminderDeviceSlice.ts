import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import type { NotificationAccess } from '../../services/notifications/NotificationScheduler';

export const reminderDeviceSchema = z.object({
  notificationPermission: z.enum(['undetermined', 'granted', 'denied']),
  hasExactAlarms: z.boolean(),
});

const initialState: z.infer<typeof reminderDeviceSchema> = {
  notificationPermission: 'undetermined',
  hasExactAlarms: true,
};

/** Shared by the device's accounts, as the permission is. */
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
  },
  selectors: {
    selectNotificationPermission: state => state.notificationPermission,
    selectHasExactAlarms: state => state.hasExactAlarms,
  },
});

export const { notificationAccessRead } = reminderDeviceSlice.actions;
export const { selectNotificationPermission, selectHasExactAlarms } = reminderDeviceSlice.selectors;
