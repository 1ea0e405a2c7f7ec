import { createPastRevocation } from './support/createPastRevocation';
import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { getButton, getField } from './support/interactions';

/** Opens a parent's device and a child's, and pairs the second with the code on the first. */
async function pairDevices(openApp) {
  const group = await backend.createTestGroup();
  const userId = await backend.addManagedMember(group);
  await createPastRevocation(userId);
  const [parentPage, childPage] = await Promise.all([openApp(group.creatorId), openApp()]);
  await openScreen(parentPage, 'ManagedDevices', { groupId: group.groupId, userId });
  await getButton(parentPage, 'Show pairing code').click();
  const code = await parentPage.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await getButton(childPage, 'I have a code').click();
  await getField(childPage, 'Code').fill(code);
  await getButton(childPage, 'Continue').click();
  await expect(childPage.getByRole('tab', { name: 'Today' })).toBeVisible();
  await getButton(parentPage, 'Done').click();
  return { parentPage, childPage };
}

test('a child added from the Who row is assigned the task', async ({ openApp }) => {
  const { groupId, creatorId } = await backend.createTestGroup();
  const page = await openApp(creatorId);
  await openScreen(page, 'TaskEditor', { groupId });

  await getButton(page, 'Add a child').click();
  await getField(page, 'Name').fill('Mia');
  await page.getByRole('checkbox', { name: /I'm the parent/ }).click();
  await getButton(page, 'Add child').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('checkbox', { name: 'Mia' })).toBeChecked();
});

test("an admin signs out a child's paired device at once", async ({ openApp }) => {
  const { parentPage, childPage } = await pairDevices(openApp);

  await getVisibleText(parentPage, 'Signed in on 1 device').click();
  await getButton(parentPage, 'Sign out').click();

  await expect(getVisibleText(childPage, 'This device was signed out')).toBeVisible();
});
