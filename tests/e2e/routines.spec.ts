import { HOUR_MS } from '@tallystar/domain';
import { backend, expect, openScreen, test } from './support/fixtures';
import { getButton, getField } from './support/interactions';

test('a daily task for two people takes 6 taps', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const { groupId } = group;
  const userIds = [
    await backend.addMember(group, { displayName: 'Leo' }),
    await backend.addMember(group, { displayName: 'Mia' }),
  ];
  const page = await openApp(group.creatorId);
  await openScreen(page, 'GroupHome', { groupId });

  await getButton(page, 'New task').click();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Make your bed');
  await page.getByRole('radio', { name: 'Each of them' }).click();
  await page.getByRole('checkbox', { name: 'Leo' }).click();
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await page.getByRole('radio', { name: 'Daily' }).click();
  await getButton(page, 'Save task').click();

  await expect(getButton(page, 'Add another')).toBeVisible();
  expect(await backend.listDocuments('tasks', { groupId })).toMatchObject([
    { emoji: '🛏️', recurrence: { frequency: 'daily' }, enrolledUserIds: userIds },
  ]);
});

test('Add another starts with the same assignees', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const userIds = [await backend.addMember(group, { displayName: 'Leo' })];
  const taskId = await backend.addTask(group, { assignment: { mode: 'all', userIds } });
  const page = await openApp(group.creatorId);
  await openScreen(page, 'TaskDetail', { groupId: group.groupId, taskId, isNew: true });

  await getButton(page, 'Add another').click();

  await expect(getField(page, 'Title')).toHaveValue('');
  await expect(page.getByRole('checkbox', { name: 'Leo' })).toBeChecked();
});

test("a row's circle takes back the stars that it paid", async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const memberId = await backend.addMember(group);
  await backend.addTask(group, { title: 'Dishes', stars: 5, approvalRequired: false });
  const page = await openApp(memberId);
  await openScreen(page, 'GroupHome', { groupId: group.groupId });
  const circle = page.getByRole('checkbox', { name: 'Finish Dishes' });
  await circle.click();
  await expect(getButton(page, 'Dishes, 5 stars, earned')).toBeVisible();

  // The delay makes this a separate tap, not the second of a double tap.
  await circle.click({ delay: 500 });

  await expect(circle).not.toBeChecked();
  expect(await backend.getStarBalance(group, memberId)).toBe(0);
});

test('an admin sees three whole tasks at 320 by 568', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const assignment = { mode: 'all', userIds: [await backend.addMember(group)] };
  const deadline = Date.now() + HOUR_MS;
  for (const title of ['Take out the bins', 'Feed the cat', 'Make your bed']) {
    await backend.addTask(group, { title, assignment, deadline });
  }
  const page = await openApp(group.creatorId, { viewport: { width: 320, height: 568 } });

  await openScreen(page, 'GroupHome', { groupId: group.groupId });

  const thirdRow = await getButton(page, /^Take out the bins/).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(thirdRow.y + thirdRow.height).toBeLessThanOrEqual(tabBar.y);
});
