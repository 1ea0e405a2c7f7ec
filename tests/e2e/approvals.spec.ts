import { backend, expect, openScreen, test } from './support/fixtures';
import { getButton } from './support/interactions';

/** Leo has submitted three 5-star tasks, and the admin has opened Approvals from the group. */
async function openApprovals(openApp) {
  const group = await backend.createTestGroup();
  const taskerId = await backend.addMember(group, { displayName: 'Leo' });
  for (const title of ['Bed', 'Bins', 'Dishes']) {
    await backend.enrollAndSubmit(
      group,
      await backend.addTask(group, { title, stars: 5 }),
      taskerId,
    );
  }
  const page = await openApp(group.creatorId);
  await openScreen(page, 'GroupHome', { groupId: group.groupId });
  await getButton(page, 'Approvals, 3 waiting').click();
  return { page, getBalance: () => backend.getStarBalance(group, taskerId) };
}

test('Approve all pays every submission in three taps', async ({ openApp }) => {
  const { page, getBalance } = await openApprovals(openApp);

  await getButton(page, 'Approve all 3 · 15 stars').click();
  await getButton(page, 'Approve').click();

  await expect.poll(getBalance).toBe(15);
});

test('approve, undo and approve again pays once', async ({ openApp }) => {
  const { page, getBalance } = await openApprovals(openApp);

  await getButton(page, 'Approve Bins for Leo').click();
  await getButton(page, 'Undo Bins for Leo').click();
  await getButton(page, 'Approve Bins for Leo').click();

  await expect(getButton(page, 'Undo Bins for Leo')).toBeEnabled();
  expect(await getBalance()).toBe(5);
});
