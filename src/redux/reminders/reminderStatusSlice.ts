import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the session manager knows about this session's account. */
export interface DeviceAccount {
  /** The number of accounts on the device, which share its notification slots. */
  accountCount: number;
  /** True for an account with a PIN. Its notifications show no content. */
  isLocked: boolean;
}

interface ReminderStatusState {
  account: DeviceAccount;
  /** The trigger times that the latest reconciliation failed to schedule. */
  unscheduledTimes: number[];
  /** False when the calendar permission was missing at the latest reconciliation. */
  hasCalendarAccess: boolean;
}

const initialState: ReminderStatusState = {
  account: { accountCount: 1, isLocked: false },
  unscheduledTimes: [],
  hasCalendarAccess: true,
};

/** Not persisted: each session determines these values again. */
export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    deviceAccountChanged(state, { payload: account }: PayloadAction<DeviceAccount>) {
      state.account = account;
    },
    notificationsReconciled(state, { payload: unscheduledTimes }: PayloadAction<number[]>) {
      state.unscheduledTimes = unscheduledTimes;
    },
    calendarAccessRead(state, { payload: hasAccess }: PayloadAction<boolean>) {
      state.hasCalendarAccess = hasAccess;
    },
  },
  selectors: {
    selectDeviceAccount: state => state.account,
    selectUnscheduledTimes: state => state.unscheduledTimes,
    selectHasSchedulingFailed: state => state.unscheduledTimes.length > 0,
    selectHasCalendarAccess: state => state.hasCalendarAccess,
  },
});

export const { deviceAccountChanged, notificationsReconciled, calendarAccessRead } =
  reminderStatusSlice.actions;
export const {
  selectDeviceAccount,
  selectUnscheduledTimes,
  selectHasSchedulingFailed,
  selectHasCalendarAccess,
} = reminderStatusSlice.selectors;
