import { DAY_MS } from '@tallystar/domain';
import { closeOverdueTasks } from '../../../functions/src/tasks/closeOverdueTasks';
import { createTaskOccurrences } from '../../../functions/src/tasks/createTaskOccurrences';
import { addMember, database, getDocument } from '../support/testBackend';
import {
  createTaskFixture,
  DAILY_RECURRENCE,
  deleteAllTasks,
  getTask,
  insertOpenTasks,
  listGroupNotifications,
  listOpenTasks,
  runAsCreator,
} from './taskFixtures';

const DEADLINE = Date.now() + DAY_MS;

afterEach(deleteAllTasks);

async function createSeriesFixture({ otherOpenTaskCount }) {
  const fixture = await createTaskFixture({ deadline: DEADLINE, recurrence: DAILY_RECURRENCE });
  await insertOpenTasks(fixture, otherOpenTaskCount);
  return fixture;
}

it('pauses a series at 10 other open tasks', async () => {
  const fixture = await createSeriesFixture({ otherOpenTaskCount: 10 });

  await createTaskOccurrences(database, DEADLINE);

  expect(await getTask(fixture)).toMatchObject({ isSeriesPaused: true, nextOccurrenceId: null });
});

it('notifies only the admins of a paused series, once', async () => {
  const fixture = await createSeriesFixture({ otherOpenTaskCount: 10 });
  await addMember(fixture);

  await createTaskOccurrences(database, DEADLINE);
  await createTaskOccurrences(database, DEADLINE + DAY_MS);

  expect(await listGroupNotifications(fixture, 'seriesPaused')).toMatchObject([
    { userId: fixture.creatorId, subjectId: fixture.taskId },
  ]);
});

it('resumes a paused series when another task closes', async () => {
  const fixture = await createSeriesFixture({ otherOpenTaskCount: 10 });
  await createTaskOccurrences(database, DEADLINE);
  const [otherTask] = await listOpenTasks(fixture);

  await runAsCreator({ ...fixture, taskId: otherTask.id }, 'closeTask');
  await createTaskOccurrences(database, DEADLINE + 2 * DAY_MS);

  const { nextOccurrenceId } = await getTask(fixture);
  expect(await getDocument('tasks', nextOccurrenceId)).toMatchObject({
    deadline: DEADLINE + 3 * DAY_MS,
    isSeriesPaused: false,
  });
});

it.each([
  ['first', [closeOverdueTasks, createTaskOccurrences]],
  ['second', [createTaskOccurrences, closeOverdueTasks]],
])('replaces the 10th open task when closeOverdueTasks runs %s', async (_, jobs) => {
  const fixture = await createSeriesFixture({ otherOpenTaskCount: 9 });

  for (const runJob of jobs) {
    await runJob(database, DEADLINE);
  }

  expect(await getTask(fixture)).toMatchObject({
    status: 'closed',
    nextOccurrenceId: expect.any(String),
  });
  expect(await listOpenTasks(fixture)).toHaveLength(10);
});

it('does not pause for overdue tasks that closeOverdueTasks has yet to close', async () => {
  const fixture = await createSeriesFixture({ otherOpenTaskCount: 9 });
  await insertOpenTasks(fixture, 1, { deadline: DEADLINE });

  await createTaskOccurrences(database, DEADLINE);

  expect(await getTask(fixture)).toMatchObject({ nextOccurrenceId: expect.any(String) });
  expect(await listOpenTasks(fixture)).toHaveLength(10);
});

it('leaves one open task after 31 ignored daily occurrences', async () => {
  const fixture = await createSeriesFixture({ otherOpenTaskCount: 0 });

  for (let dayIndex = 0; dayIndex < 31; dayIndex += 1) {
    await createTaskOccurrences(database, DEADLINE + dayIndex * DAY_MS);
  }

  expect(await listOpenTasks(fixture)).toMatchObject([{ deadline: DEADLINE + 31 * DAY_MS }]);
});
