import { closeOverdueTasks } from '../../../functions/src/tasks/closeOverdueTasks';
import { createTaskOccurrences } from '../../../functions/src/tasks/createTaskOccurrences';
import { database } from '../support/testBackend';
import {
  deleteAllTasks,
  insertOpenTasks,
  listGroupNotifications,
  listOpenTasks,
} from '../tasks/taskFixtures';
import {
  addSeries,
  approveWork,
  createGroupFixture,
  getSeries,
  getTimeAt,
  listDeadlines,
  listNotifiedUserIds,
  runAsAdmin,
  runJobsAt,
  runJobsDaily,
} from './seriesFixtures';

afterEach(deleteAllTasks);

/** A free group with a series due at each of `clockTimes`, and `otherTaskCount` other open tasks. */
async function createFixtures(clockTimes, otherTaskCount) {
  const group = await createGroupFixture(1);
  const fixtures = [];
  for (const clockTime of clockTimes) {
    fixtures.push(await addSeries(group, { deadline: getTimeAt(0, clockTime) }));
  }
  await insertOpenTasks(group, otherTaskCount);
  return fixtures;
}

async function closeOtherTask(fixture) {
  const tasks = await listOpenTasks(fixture);
  await runAsAdmin(fixture, 'closeTask', { taskId: tasks.find(task => !task.recurrence).id });
}

it('pauses a series at 10 other open tasks', async () => {
  const [fixture] = await createFixtures(['18:00'], 10);

  await runJobsAt(fixture, getTimeAt(0));

  expect(await getSeries(fixture)).toMatchObject({
    status: 'paused',
    pauseReason: 'planLimit',
    currentTaskId: fixture.taskId,
  });
});

it('resumes a paused series when another task closes', async () => {
  const [fixture] = await createFixtures(['18:00'], 10);
  await runJobsAt(fixture, getTimeAt(0));

  await closeOtherTask(fixture);
  await runJobsAt(fixture, getTimeAt(2));

  expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(3)]);
});

it.each([
  ['first', [closeOverdueTasks, createTaskOccurrences]],
  ['second', [createTaskOccurrences, closeOverdueTasks]],
])('counts no overdue task when the closing job runs %s', async (_, jobs) => {
  const [fixture] = await createFixtures(['18:00'], 9);
  await insertOpenTasks(fixture, 1, { deadline: getTimeAt(0) });

  for (const runJob of jobs) {
    await runJob(database, getTimeAt(0));
  }

  expect(await getSeries(fixture)).toMatchObject({ status: 'running' });
  expect(await listOpenTasks(fixture)).toHaveLength(10);
});

it('keeps the slot of a running series whose occurrence is finished early', async () => {
  const [paused, running] = await createFixtures(['17:00', '18:00'], 9);
  await runJobsAt(running, getTimeAt(0, '17:00'));

  await approveWork(running, running.userIds[0]);
  await runJobsAt(running, getTimeAt(0, '17:30'));
  await runJobsAt(running, getTimeAt(0, '18:00'));

  expect(await getSeries(paused)).toMatchObject({ status: 'paused' });
  expect(await listDeadlines(running)).toEqual([getTimeAt(0), getTimeAt(1)]);
});

it('notifies the admins once while three series pause at different times', async () => {
  const [fixture] = await createFixtures(['16:00', '17:00', '18:00'], 10);

  await runJobsAt(fixture, getTimeAt(0, '16:00'));
  await runJobsDaily(fixture, 1);

  expect(await listGroupNotifications(fixture, 'seriesPaused')).toMatchObject([
    { userId: fixture.creatorId, createdAt: getTimeAt(0, '16:00') },
  ]);
});

it('clears the notification when the last series resumes', async () => {
  const [fixture] = await createFixtures(['18:00'], 10);
  await runJobsAt(fixture, getTimeAt(0));

  await closeOtherTask(fixture);
  await runJobsAt(fixture, getTimeAt(1));

  expect(await listNotifiedUserIds(fixture, 'seriesPaused')).toEqual([]);
});
