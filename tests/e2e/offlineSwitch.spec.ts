import { DEV_PORTS } from '../../dev/emulatorConfig';
import { backend, expect, getVisibleText, setOffline, test } from './support/fixtures';

/** Runs in the page. Resolves to the error code of each kind of request. */
async function sendEachKindOfRequest(userId) {
  const { auth, commands, database, mediaStore } = globalThis.tallystar.services;
  const results = await Promise.allSettled([
    auth.sendMagicLink('nobody@example.com', 'signIn'),
    commands.runCommand('createGroup', { name: 'Chess club' }),
    database.updateProfile(userId, { pushToken: 'token' }),
    mediaStore.delete(`chat.group.${userId}.photo`),
  ]);
  return results.map(result => result.reason?.code);
}

test('the offline switch lets no request reach the emulators, also after a reload', async ({
  openApp,
}) => {
  const userId = await backend.createUser();
  const page = await openApp(userId);
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
  await setOffline(page, true);
  const requestedPorts = new Set();
  page.once('framenavigated', () =>
    page.on('request', request => requestedPorts.add(Number(new URL(request.url()).port))),
  );

  await page.reload();
  const errorCodes = await page.evaluate(sendEachKindOfRequest, userId);

  await expect(getVisibleText(page, 'Offline').first()).toBeVisible();
  expect(errorCodes).toEqual(['UNREACHABLE', 'UNREACHABLE', 'UNREACHABLE', 'UNREACHABLE']);
  expect([...requestedPorts]).toEqual([DEV_PORTS.metro]);
});
