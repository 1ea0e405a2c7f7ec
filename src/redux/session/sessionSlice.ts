import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RevocationReason } from '@tallystar/domain';
import type { SessionUser } from '../../services/auth/AuthService';

/** `loginExpired`: Firebase Auth rejected the session before this device could read the reason. */
export type SessionEndReason = RevocationReason | 'loginExpired' | 'deviceFull' | 'pinMissing';

interface SessionSliceState {
  /** Fixed for the life of a store: each sign-in gets a new one. */
  user: SessionUser | null;
  isOnline: boolean;
  /** Unsent items that could not be read back from the device at startup. */
  corruptItemCount: number;
  /** False until Firebase Auth has reported an unverified email. */
  isEmailUnverified: boolean;
  /** While signed out: why the previous session ended, unless its user signed out. */
  endReason: SessionEndReason | null;
}

const initialState: SessionSliceState = {
  user: null,
  isOnline: true,
  corruptItemCount: 0,
  isEmailUnverified: false,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    emailVerificationChecked(state, { payload: isVerified }: PayloadAction<boolean>) {
      state.isEmailUnverified = !isVerified;
    },
    sessionEnded(state, { payload: endReason }: PayloadAction<SessionEndReason | null>) {
      state.endReason = endReason;
    },
  },
  selectors: {
    selectSessionUser: state => state.user,
    /** Empty while signed out. */
    selectUserId: state => state.user?.id ?? '',
    selectIsOnline: state => state.isOnline,
    selectCorruptItemCount: state => state.corruptItemCount,
    selectIsEmailUnverified: state => state.isEmailUnverified,
    selectSessionEndReason: state => state.endReason,
  },
});

/** Carries the group's id. A slice that keeps data of that group removes it. */
export const membershipLost = createAction<string>('session/membershipLost');

export const { connectivityChanged, emailVerificationChecked, sessionEnded } = sessionSlice.actions;
export const {
  selectSessionUser,
  selectUserId,
  selectIsOnline,
  selectCorruptItemCount,
  selectIsEmailUnverified,
  selectSessionEndReason,
} = sessionSlice.selectors;
