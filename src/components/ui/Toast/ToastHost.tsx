import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useToastPlacement } from '../../../hooks/ui/useToastPlacement';
import { useAppTheme } from '../../../theme';
import {
  clearToasts,
  setToastPosition,
  TOAST_TYPE,
  type ToastContent,
} from '../../../toast/showToast';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG: ToastConfig = {
  // Before the first toast, the library mounts an empty "success" toast that screen readers reach.
  success: () => null,
  [TOAST_TYPE]: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} onHide={hide} />
  ),
};

export function ToastHost(): ReactElement {
  const { durationsMs } = useAppTheme();
  const position = useToastPlacement().position === 'bottom' ? 'bottom' : 'top';
  const isMotionReduced = useReducedMotion();
  useEffect(() => setToastPosition(position), [position]);
  useEffect(() => clearToasts, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      // The library fixes these for a toast's lifetime. The card's margin follows the screen instead.
      topOffset={0}
      bottomOffset={0}
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.normal }}
    />
  );
}
