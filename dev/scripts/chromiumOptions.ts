import type { LaunchOptions } from '@playwright/test';
import { DEV_HOST } from '../emulatorConfig';
import { findChromium } from './prerequisites';

const DISABLED_FEATURES = [
  // Even headless, each context renders its address bar's popups, which takes over 1 s of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries that affect navigation or requests.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** The browser reaches only `DEV_HOST`. A disconnected Firestore SDK would otherwise probe Google. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // The rules also apply to IP addresses. A proxy would resolve hosts itself, without them.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${DEV_HOST}`,
      '--no-proxy-server',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
