import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionUser } from '../../services/auth/AuthService';

interface SessionSliceState {
  /** Fixed for the life of a store: each sign-in gets a new one. */
  user: SessionUser | null;
  isOnline: boolean;
  /** Unsent items that could not be read back from the device at startup. */
  corruptItemCount: number;
}

const initialState: SessionSliceState = { user: null, isOnline: true, corruptItemCount: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    selectSessionUser: state => state.user,
    /** Empty while signed out. */
    selectUserId: state => state.user?.id ?? '',
    selectIsOnline: state => state.isOnline,
    selectCorruptItemCount: state => state.corruptItemCount,
  },
});

/** Carries the group's id. A slice that keeps data of that group removes it. */
export const membershipLost = createAction<string>('session/membershipLost');

export const { connectivityChanged } = sessionSlice.actions;
export const { selectSessionUser, selectUserId, selectIsOnline, selectCorruptItemCount } =
  sessionSlice.selectors;
