import type { HapticsService } from '../../src/services/haptics/HapticsService';

/** Logs the feedback that a phone would play. */
export const fakeHaptics: HapticsService = {
  playFeedback: async feedback => console.info(`Haptics: feedback=${feedback}`),
};
