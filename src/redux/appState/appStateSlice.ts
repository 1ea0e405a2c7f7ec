import { createSlice } from '@reduxjs/toolkit';

export const appStateSlice = createSlice({
  name: 'appState',
  initialState: {
    isInForeground: false,
    /** False in a session that only a background run has used. */
    hasBeenInForeground: false,
  },
  reducers: {
    appActivated: () => ({ isInForeground: true, hasBeenInForeground: true }),
    appBackgrounded(state) {
      state.isInForeground = false;
    },
  },
  selectors: {
    selectIsInForeground: state => state.isInForeground,
    selectHasBeenInForeground: state => state.hasBeenInForeground,
  },
});

export const { appActivated, appBackgrounded } = appStateSlice.actions;
export const { selectIsInForeground, selectHasBeenInForeground } = appStateSlice.selectors;
