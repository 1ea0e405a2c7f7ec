import { addTask, collectOutcomes, createTestGroup, setSubscription } from '../support/testBackend';
import {
  createTaskFixture,
  getTask,
  insertOpenTasks,
  listOpenTasks,
  MOP_PHOTO_SUBTASK,
  runAsCreator,
  WIPE_SUBTASK,
} from './taskFixtures';

it('stores an open task with trimmed text and numbered subtasks', async () => {
  const fixture = await createTaskFixture({
    title: '  Dishes ',
    subtasks: [WIPE_SUBTASK, MOP_PHOTO_SUBTASK],
  });

  expect(await getTask(fixture)).toMatchObject({
    title: 'Dishes',
    status: 'open',
    createdBy: fixture.creatorId,
    recurrence: null,
    subtasks: [
      { id: 'wipe', position: 0 },
      { id: 'mop', position: 1 },
    ],
  });
});

it('rejects an 11th open task in a free group', async () => {
  const group = await createTestGroup();
  await insertOpenTasks(group, 10);

  await expect(addTask(group)).rejects.toMatchObject({
    code: 'OPEN_TASK_LIMIT',
    details: { maxOpenTasks: 10 },
  });
});

it('does not count a closed task toward the limit', async () => {
  const fixture = await createTaskFixture();
  await insertOpenTasks(fixture, 9);
  await runAsCreator(fixture, 'closeTask');

  await addTask(fixture);

  expect(await listOpenTasks(fixture)).toHaveLength(10);
});

it('accepts one of three simultaneous additions at 9 open tasks', async () => {
  const group = await createTestGroup();
  await insertOpenTasks(group, 9);

  const outcomes = await collectOutcomes([addTask(group), addTask(group), addTask(group)]);

  expect(outcomes.sort()).toEqual(['OK', 'OPEN_TASK_LIMIT', 'OPEN_TASK_LIMIT']);
  expect(await listOpenTasks(group)).toHaveLength(10);
});

it('accepts an 11th open task in a premium group', async () => {
  const group = await createTestGroup({ isPremium: true });
  await insertOpenTasks(group, 10);

  await addTask(group);

  expect(await listOpenTasks(group)).toHaveLength(11);
});

it('rejects a 13th open task after the subscription lapses', async () => {
  const group = await createTestGroup({ isPremium: true });
  await insertOpenTasks(group, 12);
  await setSubscription(group.creatorId, { active: false });

  await expect(addTask(group)).rejects.toMatchObject({ code: 'OPEN_TASK_LIMIT' });
});
