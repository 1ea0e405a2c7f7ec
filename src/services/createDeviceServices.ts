import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { createDeviceConnectivity } from './connectivity/createDeviceConnectivity';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { devicePhotoPicker } from './photoPicker/devicePhotoPicker';
import type { DeviceServices } from './Services';
import { deviceShare } from './share/deviceShare';

export function createDeviceServices(): DeviceServices {
  return {
    clipboard: deviceClipboard,
    connectivity: createDeviceConnectivity(),
    DatePicker: DeviceDatePicker,
    photoPicker: devicePhotoPicker,
    share: deviceShare,
    storage: AsyncStorage,
    openSystemSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
