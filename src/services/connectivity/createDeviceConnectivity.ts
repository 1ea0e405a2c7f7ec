import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from './ConnectivityService';

/** Call it once: `NetInfo.configure` removes every existing listener. */
export function createDeviceConnectivity(): ConnectivityService {
  // The default probe polls a Google host. Without it, only isConnected is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      let wasOnline: boolean | undefined;
      const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) => {
        // Null means unknown, which must not disable the app.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
      // iOS does not report a change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });

      return () => {
        removeNetInfoListener();
        appStateSubscription.remove();
      };
    },
  };
}
