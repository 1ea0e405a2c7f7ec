import { randomUUID } from 'node:crypto';
import { findLatestSignInEmail } from '../../dev/mail/signInEmailLog';
import { createPastRevocation } from './support/createPastRevocation';
import { MISSED_WRITE_TAG } from './support/emulatorQuirks';
import {
  backend,
  createLogin,
  expect,
  getVisibleText,
  openScreen,
  setOffline,
  test,
  TEST_PASSWORD,
} from './support/fixtures';
import { getButton, getField, readDeviceStorage } from './support/interactions';

test(
  'a new user signs up by magic link and is asked for a name',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    const email = `${randomUUID()}@example.com`;
    const page = await openApp();
    await getButton(page, 'Sign in').click();
    await getField(page, 'Email').fill(email);
    await getButton(page, 'Email me a sign-in link').click();
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

    const linkPage = await page.context().newPage();
    await linkPage.goto(findLatestSignInEmail(email).link);
    await getField(page, 'Code from the email').fill(await linkPage.getByRole('code').innerText());
    await getButton(page, 'Sign in').click();
    await getField(page, 'Name').fill('Noor');
    await getButton(page, 'Continue').click();

    await expect(page.getByRole('heading', { name: 'Noor' })).toBeVisible();
    await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
  },
);

test("the next user of a device gets none of the previous user's lists or queued messages", async ({
  openApp,
}) => {
  const { creatorId, groupId } = await backend.createTestGroup({
    name: 'Garden club',
    creatorName: 'Maya Lund',
  });
  const nextGroup = await backend.createTestGroup({ name: 'Flat 4', creatorName: 'Sam' });
  const previousUserPattern = /Garden club|Maya Lund|Queued text/;
  const page = await openApp(creatorId);
  await openScreen(page, 'GroupHome', { groupId, screen: 'Chat' });
  await expect(page.getByRole('heading', { name: 'Garden club' })).toBeVisible();
  await getField(page, 'Message').fill('Queued text');
  await setOffline(page, true);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Waiting')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, '1 unsent item will be lost')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await getField(page, 'Email').fill(await createLogin(nextGroup.creatorId));
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await setOffline(page, false);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Flat 4')).toBeVisible();
  await setOffline(page, true);

  await expect(page.getByRole('status').getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(previousUserPattern)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toMatch(previousUserPattern);
  expect(await backend.listDocuments('messages', { groupId })).toEqual([]);
});

test('a member deletes their account after confirming their password', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const userId = await backend.addMember(group);
  const page = await openApp(userId);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, 'You leave 1 group')).toBeVisible();

  await getButton(page, 'Delete account').click();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page.getByRole('dialog'), 'Delete account').click();

  await expect(getVisibleText(page, 'Your account has been deleted')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await backend.auth.getUsers([{ uid: userId }])).users).toEqual([]);
});

async function changePassword(page) {
  await openScreen(page, 'ChangePassword');
  await getField(page, 'New password').fill('new password');
  await getButton(page, 'Save password').click();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Confirm and save').click();
  await expect(getVisibleText(page, 'Password saved')).toBeVisible();
}

test('a password change signs out another device, which says why', async ({ openApp }) => {
  const { creatorId } = await backend.createTestGroup();
  await createPastRevocation(creatorId);
  const page = await openApp(creatorId);
  const otherPage = await openApp(creatorId);

  await changePassword(page);

  await expect(getVisibleText(otherPage, 'Your password was changed')).toBeVisible();
});

test(
  'the device that changes a password keeps receiving updates',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    const { creatorId } = await backend.createTestGroup();
    const page = await openApp(creatorId);

    await changePassword(page);

    await backend.runCommand(creatorId, 'createGroup', { name: 'Chess club' });
    await page.getByRole('tab', { name: 'Groups' }).click();
    await expect(getVisibleText(page, 'Chess club')).toBeVisible();
  },
);

test('a password reset continues with its code after a restart', async ({ openApp }) => {
  const email = await createLogin(await backend.createUser());
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.reload();

  await getButton(page, 'I have a code').click();
  await getField(page, 'Code').fill(findLatestSignInEmail(email).code);
  await getButton(page, 'Continue').click();
  await getField(page, 'New password').fill('new password');
  await getButton(page, 'Save and sign in').click();

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});
