import { saveTask } from '../../../functions/src/enrollments/saveTask';
import { runDocumentTransaction } from '../../../functions/src/jobs/runDocumentTransaction';
import { database } from '../support/testBackend';
import { deleteAllTasks, getTask, runAsCreator } from '../tasks/taskFixtures';
import {
  completeWork,
  createDueDayFixture,
  DEADLINE,
  DUE_DAY_END,
  runMissJob,
} from './enrollmentFixtures';

// The app reads its `isTaskDependent` queries again only after a task's `updatedAt` has advanced.

beforeEach(deleteAllTasks);

it('advances when only an enrollment changes', async () => {
  const fixture = await createDueDayFixture();
  const task = await getTask(fixture);
  const change = { userId: fixture.userId, state: 'enrolled', rejectReason: 'blurry' };

  await runDocumentTransaction({ database, now: DEADLINE }, database.tasks, task, context => {
    saveTask(context, task, task, [change]);
  });

  expect((await getTask(fixture)).updatedAt).toBeGreaterThan(task.updatedAt);
});

it('advances when the job only postpones missCheckAt', async () => {
  const fixture = await completeWork(await createDueDayFixture(), { now: DEADLINE });
  await runAsCreator({ ...fixture, reason: 'blurry' }, 'rejectEnrollment', { now: DEADLINE });
  const { updatedAt } = await getTask(fixture);

  await runMissJob(DUE_DAY_END);

  expect((await getTask(fixture)).updatedAt).toBeGreaterThan(updatedAt);
});
