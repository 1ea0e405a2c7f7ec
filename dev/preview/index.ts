import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import { showToast } from '../../src/toast/showToast';
import { subscribeToDevSetting } from '../app/devSettings';
import { registerDevApp } from '../app/registerDevApp';
import { consoleErrorReporter } from '../fakes/consoleErrorReporter';
import { fakeHaptics } from '../fakes/fakeHaptics';
import { mountSideMenu } from './mountSideMenu';
import { browserBackgroundScheduler } from './services/browserBackgroundScheduler';
import { browserClipboard } from './services/browserClipboard';
import { browserConnectivity } from './services/browserConnectivity';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { browserIncomingLinks } from './services/browserIncomingLinks';
import { browserSecureStore } from './services/browserSecureStore';
import { browserShare } from './services/browserShare';
import { createBrowserCalendar } from './services/createBrowserCalendar';
import { createBrowserPhotoPicker } from './services/createBrowserPhotoPicker';
import { createBrowserScheduler } from './services/createBrowserScheduler';
import { sendFetchRequest } from './services/sendFetchRequest';

// The app rereads its permissions when it becomes active, as on a return from the system settings.
subscribeToDevSetting('deniedPermissions', () =>
  document.dispatchEvent(new Event('visibilitychange')),
);

void registerDevApp({
  deviceServices: {
    appBuild: { platform: 'ios', buildNumber: 1 },
    backgroundScheduler: browserBackgroundScheduler,
    calendar: createBrowserCalendar(),
    clipboard: browserClipboard,
    connectivity: browserConnectivity,
    DatePicker: BrowserDatePicker,
    errorReporter: consoleErrorReporter,
    haptics: fakeHaptics,
    incomingLinks: browserIncomingLinks,
    notificationScheduler: createBrowserScheduler(),
    photoPicker: createBrowserPhotoPicker(),
    secureStore: browserSecureStore,
    share: browserShare,
    storage: AsyncStorage,
    setNativeAppearance(mode) {
      document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
    },
    openUrl: url => Linking.openURL(url),
    openSystemSettings: async () =>
      showToast({ tone: 'info', title: 'A phone opens its settings here' }),
  },
  authPersistence: browserLocalPersistence,
  mediaTransport: sendFetchRequest,
}).then(mountSideMenu);
