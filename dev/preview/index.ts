import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import { showToast } from '../../src/components/Toast/showToast';
import { registerDevApp } from '../app/registerDevApp';
import { browserClipboard } from './services/browserClipboard';
import { browserConnectivity } from './services/browserConnectivity';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { browserShare } from './services/browserShare';
import { createBrowserPhotoPicker } from './services/createBrowserPhotoPicker';
import { sendFetchRequest } from './services/sendFetchRequest';

registerDevApp({
  deviceServices: {
    clipboard: browserClipboard,
    connectivity: browserConnectivity,
    DatePicker: BrowserDatePicker,
    photoPicker: createBrowserPhotoPicker(() => false),
    share: browserShare,
    storage: AsyncStorage,
    openUrl: url => Linking.openURL(url),
    openSystemSettings: async () =>
      showToast({ tone: 'info', title: 'A phone opens its settings here' }),
  },
  authPersistence: browserLocalPersistence,
  mediaTransport: sendFetchRequest,
});
