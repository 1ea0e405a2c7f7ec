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
  await tapControl('checkbox', 'Do the dishes');
  await tapControl('checkbox', 'Tidy your room');
  await tapControl('checkbox', 'Take out the trash');
  await tapControl('button', 'Add 3 tasks');
  await tapControl('button', 'Add a reward');
  await tapControl('checkbox', 'Pick the movie');
  await tapControl('button', 'Add 1 reward');

  await expect(getVisibleText(page, '2 of 3 done')).toBeVisible();
  expect(await backend.listDocuments('tasks', { groupId })).toHaveLength(3);
  expect(await backend.listDocuments('rewards', { groupId })).toHaveLength(1);
  expect(tapCount).toBeLessThanOrEqual(12);
});

test('the editor creates a weekly task with reordered subtasks', async ({ openApp }) => {
  const { groupId, creatorId } = await backend.createTestGroup();
  const page = await openApp(creatorId);
  await openScreen(page, 'GroupHome', { groupId });
  await getButton(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Water the plants');

  await getButton(page, 'Deadline, None').click();
  await page.getByRole('textbox', { name: 'Deadline' }).fill('2099-01-05T18:00'); // A Monday
  await getButton(page, 'Done').click();
  await getButton(page, 'Repeat, Never').click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Add a subtask').click();
  await page.keyboard.type('Balcony\nKitchen\nFill the can\n');
  await getButton(page, 'Reorder subtask 3').dragTo(getButton(page, 'Reorder subtask 1'), {
    steps: 20,
  });
  await getButton(page, 'Reorder subtask 2').click();
  await getButton(page, 'Move down').click();
  await getButton(page, 'Save task').click();

  await expect(page.getByRole('heading', { name: 'Water the plants' })).toBeVisible();
  expect(await backend.listDocuments('tasks', { groupId })).toMatchObject([
    {
      deadline: Date.parse('2099-01-05T18:00+01:00'),
      recurrence: { frequency: 'weekly', interval: 1, weekdays: [1, 4], timeZone: 'Europe/Berlin' },
      subtasks: [{ title: 'Fill the can' }, { title: 'Kitchen' }, { title: 'Balcony' }],
    },
  ]);
});
