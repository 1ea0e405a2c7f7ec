import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

export const onboardingSchema = z.object({
  hasSignedIn: z.boolean(),
  isNotificationOfferDismissed: z.boolean(),
});

const initialState: z.infer<typeof onboardingSchema> = {
  hasSignedIn: false,
  isNotificationOfferDismissed: false,
};

/** What has already happened on this device, for any account. */
export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    signedInScreensOpened(state) {
      state.hasSignedIn = true;
    },
    notificationOfferDismissed(state) {
      state.isNotificationOfferDismissed = true;
    },
  },
  selectors: {
    selectHasSignedIn: state => state.hasSignedIn,
    selectIsNotificationOfferDismissed: state => state.isNotificationOfferDismissed,
  },
});

export const { signedInScreensOpened, notificationOfferDismissed } = onboardingSlice.actions;
export const { selectHasSignedIn, selectIsNotificationOfferDismissed } = onboardingSlice.selectors;
