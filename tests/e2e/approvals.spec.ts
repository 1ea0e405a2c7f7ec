import { backend, expect, openScreen, test } from './support/fixtures';
import { getButton } from './support/interactions';

test('Approve all pays every submission in three taps', async ({ openApp }) => {
  const group = await backend.createTestGroup();
  const taskerId = await backend.addMember(group);
  for (const title of ['Bed', 'Bins', 'Dishes']) {
    const taskId = await backend.addTask(group, { title, stars: 5 });
    await backend.enrollAndSubmit(group, taskId, taskerId);
  }
  const page = await openApp(group.creatorId);
  await openScreen(page, 'GroupHome', { groupId: group.groupId });

  await getButton(page, 'Approvals, 3 waiting').click();
  await getButton(page, 'Approve all 3 · 15 stars').click();
  await getButton(page, 'Approve').click();

  await expect.poll(() => backend.getStarBalance(group, taskerId)).toBe(15);
});
