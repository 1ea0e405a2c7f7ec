import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/chromiumOptions';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: 2,
  // The Firestore emulator can miss a write that commits while a listener is being added. A test
  // that passes only on its retry is reported as flaky.
  retries: 1,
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
