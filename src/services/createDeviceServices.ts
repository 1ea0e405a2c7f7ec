import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';
import { deviceCalendar } from './calendar/deviceCalendar';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { createDeviceConnectivity } from './connectivity/createDeviceConnectivity';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { createNotifeeScheduler } from './notifications/createNotifeeScheduler';
import { devicePhotoPicker } from './photoPicker/devicePhotoPicker';
import type { DeviceServices } from './Services';
import { deviceShare } from './share/deviceShare';

export function createDeviceServices(): DeviceServices {
  return {
    calendar: deviceCalendar,
    clipboard: deviceClipboard,
    connectivity: createDeviceConnectivity(),
    DatePicker: DeviceDatePicker,
    notificationScheduler: createNotifeeScheduler(),
    photoPicker: devicePhotoPicker,
    share: deviceShare,
    storage: AsyncStorage,
    openSystemSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    setNativeAppearance: mode =>
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  };
}
