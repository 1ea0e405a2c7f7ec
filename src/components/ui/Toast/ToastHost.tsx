import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAppTheme } from '../../../theme';
import { clearToasts, TOAST_TYPE, type ToastContent } from '../../../toast/showToast';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG: ToastConfig = {
  // Before the first toast, the library mounts an empty "success" toast that screen readers reach.
  success: () => null,
  [TOAST_TYPE]: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} onHide={hide} />
  ),
};

export function ToastHost(): ReactElement {
  const { durationsMs, spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useEffect(() => clearToasts, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.normal }}
    />
  );
}
