import { test as baseTest, expect } from '@playwright/test';
import { DEV_HOST, PREVIEW_URL } from '../../../dev/emulatorConfig';
import { backend } from './backend';
import { startBundleServer } from './bundleServer';

export const TEST_PASSWORD = 'correct horse';

// Chromium logs each rejected or offline request, the Firestore SDK each lost connection, and
// Reanimated the reduced motion setting.
const EXPECTED_CONSOLE_MESSAGES =
  /Failed to load resource|@firebase\/firestore|Reduced motion setting/;

/** The emulator would rerun the listeners of a closed page on each write of the later tests. */
export async function closeApp(page) {
  await page.evaluate(() => globalThis.tallystar.services.database.stopListeners());
  await page.close();
}

async function closeContext(context) {
  // A page whose app failed to load has no listeners, and its error is already reported.
  await Promise.allSettled(context.pages().map(closeApp));
  await context.close();
}

/** Gives a user of `backend.createUser` a login, and returns its email. */
export async function createLogin(userId) {
  const email = `${userId}@example.com`;
  const { users } = await backend.auth.getUsers([{ uid: userId }]);
  if (users.length === 0) {
    await backend.auth.createUser({ uid: userId, email, password: TEST_PASSWORD });
  }
  return email;
}

/** Opens a route of `RootStackParams` directly. */
export async function openScreen(page, name, params) {
  await page.waitForFunction(() => globalThis.tallystar.navigation.isReady());
  await page.evaluate(route => globalThis.tallystar.navigation.navigate(...route), [name, params]);
}

/** Disconnects the app from the emulators. The page can still reload, and stays offline then. */
export function setOffline(page, isOffline) {
  return page.evaluate(value => globalThis.tallystar.setOffline(value), isOffline);
}

/** `permission` is camera, library, notifications or calendar. The setting survives a reload. */
export function setPermissionDenied(page, permission, isDenied) {
  return page.evaluate(
    change => globalThis.tallystar.setPermissionDenied(...change),
    [permission, isDenied],
  );
}

/** Visible text only: the screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page, text, options = {}) {
  return page.getByText(text, options).filter({ visible: true });
}

export const test = baseTest.extend({
  bundleUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startBundleServer();
      await provide(`http://${DEV_HOST}:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  /**
   * Opens the preview on a device of its own, signed in as `userId` if one is given. The test fails
   * if the app logs an error or a warning.
   */
  openApp: async ({ browser, bundleUrl }, provide) => {
    const contexts = [];
    const consoleProblems = [];

    await provide(async (userId, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.route('**/index.bundle?*', route => route.continue({ url: bundleUrl }));
      const page = await context.newPage();
      page.on('pageerror', error => consoleProblems.push(error.stack));
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !EXPECTED_CONSOLE_MESSAGES.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });

      await page.goto(PREVIEW_URL);
      if (userId) {
        await page.evaluate(
          credentials => globalThis.tallystar.services.auth.signInWithPassword(...credentials),
          [await createLogin(userId), TEST_PASSWORD],
        );
      }
      return page;
    });

    await Promise.all(contexts.map(closeContext));
    expect(consoleProblems).toEqual([]);
  },
});

export { backend, expect };
