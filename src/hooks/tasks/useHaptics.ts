import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { HapticFeedback } from '../../services/haptics/HapticsService';
import { useServices } from '../common/useServices';

export function useHaptics(): (feedback: HapticFeedback) => void {
  const { errorReporter, haptics } = useServices();
  return feedback =>
    void reportFailures(errorReporter, 'playFeedback', [haptics.playFeedback(feedback)]);
}
