import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';
import { deviceAppBuild } from './appUpdates/deviceAppBuild';
import { createBackgroundScheduler } from './background/createBackgroundScheduler';
import { deviceCalendar } from './calendar/deviceCalendar';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { createDeviceConnectivity } from './connectivity/createDeviceConnectivity';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import type { ErrorReporter } from './errorReporter/ErrorReporter';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createIncomingLinks } from './links/createIncomingLinks';
import { createNotifeeScheduler } from './notifications/createNotifeeScheduler';
import { createDevicePhotoPicker } from './photoPicker/createDevicePhotoPicker';
import { deviceSecureStore } from './secureStore/deviceSecureStore';
import type { DeviceServices } from './Services';
import { deviceShare } from './share/deviceShare';

export function createDeviceServices(errorReporter: ErrorReporter): DeviceServices {
  return {
    appBuild: deviceAppBuild,
    backgroundScheduler: createBackgroundScheduler(errorReporter),
    calendar: deviceCalendar,
    clipboard: deviceClipboard,
    connectivity: createDeviceConnectivity(),
    DatePicker: DeviceDatePicker,
    errorReporter,
    haptics: deviceHaptics,
    incomingLinks: createIncomingLinks(errorReporter),
    notificationScheduler: createNotifeeScheduler(),
    photoPicker: createDevicePhotoPicker(errorReporter),
    secureStore: deviceSecureStore,
    share: deviceShare,
    storage: AsyncStorage,
    openSystemSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    setNativeAppearance: mode =>
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  };
}
