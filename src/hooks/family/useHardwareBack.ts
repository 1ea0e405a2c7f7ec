import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back button, unless a sheet or a navigator that mounted later does. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const handlePress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
