import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticsService } from './HapticsService';

export const deviceHaptics: HapticsService = {
  playFeedback: feedback =>
    feedback === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync(),
};
