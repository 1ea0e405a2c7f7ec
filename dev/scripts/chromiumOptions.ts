import type { LaunchOptions } from '@playwright/test';
import { DEV_HOST } from '../emulatorConfig';
import { findChromium } from './prerequisites';

/** The browser reaches only `DEV_HOST`. A disconnected Firestore SDK would otherwise probe Google. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // The rules also apply to IP addresses. A proxy would resolve hosts itself, without them.
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${DEV_HOST}`, '--no-proxy-server'],
  };
}
