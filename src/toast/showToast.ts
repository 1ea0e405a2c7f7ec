import Toast from 'react-native-toast-message';
import type { Tone } from '../theme';

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
}

export const TOAST_TYPE = 'app';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;

export function showToast(content: ToastContent): void {
  const isProblem = content.tone === 'danger' || content.tone === 'warning';
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: isProblem || content.onPress ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
}
