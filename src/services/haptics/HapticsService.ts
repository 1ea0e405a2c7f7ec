/** `success` confirms finished work, and `selection` any lighter change. */
export type HapticFeedback = 'success' | 'selection';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): Promise<void>;
}
