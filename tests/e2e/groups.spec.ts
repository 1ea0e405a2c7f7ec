import { MISSED_WRITE_TAG } from './support/emulatorQuirks';
import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { createAccount, getButton, getField, readDeviceStorage } from './support/interactions';

function getGroupCard(page) {
  return page.getByRole('button', { name: /^Home, / });
}

test(
  'acceptance 1: a new group is listed with role creator and 0 stars',
  { tag: MISSED_WRITE_TAG },
  async ({ openApp }) => {
    const page = await openApp();
    await createAccount(page, 'Maya');

    await getButton(page, 'Create group').click();
    await getField(page, 'Group name').fill('Home');
    await getButton(page.getByRole('dialog'), 'Create group').click();
    await getButton(page, 'Skip setup').click();
    await getButton(page, 'Back').click();

    await expect(getGroupCard(page)).toHaveAccessibleName('Home, Creator, 0 stars');
  },
);

test('acceptance 2: a 6th user cannot join a free group', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  for (const displayName of ['Leo', 'Noor', 'Sam', 'Ida']) {
    await backend.addMember(group, { displayName });
  }
  const page = await openApp(await backend.createUser('Zoe'));

  await getButton(page, 'Join by code').click();
  await getField(page, 'Invite code').fill(group.inviteCode);
  await getButton(page, 'Join group').click();

  await expect(page.getByText('Group is full', { exact: true })).toBeVisible();
  expect((await backend.getDocument('groups', group.groupId)).memberIds).toHaveLength(5);
});

/** Returns the page of a member who has just been removed while looking at Members. */
async function removeActiveMember(openApp) {
  const group = await backend.createTestGroup();
  const { groupId, creatorId } = group;
  const userId = await backend.addMember(group);
  await backend.addTask(group, { title: 'Clean the kitchen' });
  const page = await openApp(userId);
  await getGroupCard(page).click();
  await getButton(page, 'Members').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('Clean the kitchen');

  await backend.runCommand(creatorId, 'removeMember', { groupId, userId });
  return page;
}

test("a removed member's screens close", async ({ openApp }) => {
  const page = await removeActiveMember(openApp);

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});

test("a removed member's device erases the group's tasks", async ({ openApp }) => {
  const page = await removeActiveMember(openApp);

  await expect.poll(() => readDeviceStorage(page)).not.toContain('Clean the kitchen');
});

test('subscribing makes the group Premium for another member', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const memberPage = await openApp(await backend.addMember(group));
  await expect(getGroupCard(memberPage)).toHaveAccessibleName('Home, Member, 0 stars');
  const creatorPage = await openApp(group.creatorId);
  await openScreen(creatorPage, 'Plan', { groupId: group.groupId });

  await getButton(creatorPage, 'Subscribe · $3.99 a month').click();

  await expect(getVisibleText(creatorPage, /^Renews on/)).toBeVisible();
  await expect(getGroupCard(memberPage)).toHaveAccessibleName('Home, Member · Premium, 0 stars');
});
