import { backend, expect, getVisibleText, openScreen, test } from './support/fixtures';
import { getButton } from './support/interactions';

test('a new group gets three tasks and a reward within 12 taps and without typing', async ({
  openApp,
}) => {
  const { groupId, creatorId } = await backend.createTestGroup({ name: 'Home' });
  const page = await openApp(creatorId);
  let tapCount = 0;
  async function tapControl(role, name) {
    await page.getByRole(role, { name }).click();
    tapCount += 1;
  }

  await tapControl('button', /^Home, /);
  await tapControl('button', 'Add tasks');
  await tapControl('button', 'A family');
  await tapControl('checkbox', 'Do the dishes');
  await tapControl('checkbox', 'Tidy your room');
  await tapControl('checkbox', 'Take out the trash');
  await tapControl('button', 'Add 3 tasks');
  await tapControl('checkbox', 'Pick the movie');
  await tapControl('button', 'Add 1 reward');
  await tapControl('button', 'Open group');

  await expect(getVisibleText(page, '2 of 3 done')).toBeVisible();
  expect(await backend.listDocuments('tasks', { groupId })).toHaveLength(3);
  expect(await backend.listDocuments('rewards', { groupId })).toHaveLength(1);
  expect(tapCount).toBeLessThanOrEqual(12);
});

test('the editor reorders subtasks by dragging', async ({ openApp }) => {
  const { groupId, creatorId } = await backend.createTestGroup();
  const page = await openApp(creatorId);
  await openScreen(page, 'TaskEditor', { groupId });
  await page.getByRole('textbox', { name: 'Title' }).fill('Water the plants');
  await getButton(page, 'Description and subtasks').click();
  await getButton(page, 'Add a subtask').click();
  await page.keyboard.type('Balcony\nKitchen\nFill the can\n');

  await getButton(page, 'Reorder subtask 3').dragTo(getButton(page, 'Reorder subtask 1'), {
    steps: 20,
  });
  await getButton(page, 'Save task').click();

  await expect(page.getByRole('heading', { name: 'Water the plants' })).toBeVisible();
  expect(await backend.listDocuments('tasks', { groupId })).toMatchObject([
    { subtasks: [{ title: 'Fill the can' }, { title: 'Balcony' }, { title: 'Kitchen' }] },
  ]);
});
