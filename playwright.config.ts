import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/chromiumOptions';
import { MISSED_WRITE_TAG } from './tests/e2e/support/emulatorQuirks';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: 2,
  projects: [
    { name: 'no-retry', grepInvert: new RegExp(MISSED_WRITE_TAG) },
    { name: 'emulator-quirk', grep: new RegExp(MISSED_WRITE_TAG), retries: 1 },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
