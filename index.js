import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { runBackgroundRefresh } from './src/redux/device/runBackgroundRefresh';
import { createReleaseServices } from './src/services/createReleaseServices';

// Babel inlines these values. A release build stops before bundling if one is missing.
const services = createReleaseServices({
  firebase: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  links: {
    appLinkBaseUrl: `https://${process.env.EXPO_PUBLIC_LINK_HOST}`,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL,
  },
});

services.backgroundScheduler.registerTask(() => runBackgroundRefresh(services));
registerRootComponent(() => createElement(App, { services }));
