import { HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { closeOverdueTasks } from '../../../functions/src/tasks/closeOverdueTasks';
import { database, getStarBalance } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  createApprovedFixture,
  createEnrolledFixture,
  createMemberFixture,
  createTaskFixture,
  editTask,
  getEnrollment,
  getTask,
  insertOpenTasks,
  runAsCreator,
  runAsMember,
  submitWork,
} from './taskFixtures';

describe('closeTask', () => {
  it('blocks new enrollments', async () => {
    const fixture = await createMemberFixture();

    await runAsCreator(fixture, 'closeTask');

    await expect(runAsMember(fixture, 'enrollInTask')).rejects.toMatchObject({
      code: 'TASK_NOT_OPEN',
    });
  });

  it('still lets an enrollee submit and be paid', async () => {
    const fixture = await createEnrolledFixture({ stars: 20 });

    await runAsCreator(fixture, 'closeTask');
    await runAsCreator(await submitWork(fixture), 'approveEnrollment');

    expect(await getStarBalance(fixture, fixture.userId)).toBe(20);
  });
});

describe('closeOverdueTasks', () => {
  it('closes a task from its deadline on', async () => {
    const fixture = await createTaskFixture({ deadline: TOMORROW });

    await closeOverdueTasks(database, TOMORROW);

    expect(await getTask(fixture)).toMatchObject({ status: 'closed', finishedAt: TOMORROW });
  });

  it.each([
    ['a future deadline', TOMORROW + 1],
    ['no deadline', null],
  ])('leaves a task with %s open', async (_, deadline) => {
    const fixture = await createTaskFixture({ deadline });

    await closeOverdueTasks(database, TOMORROW);

    expect(await getTask(fixture)).toMatchObject({ status: 'open' });
  });

  it('skips a group that is being deleted', async () => {
    const fixture = await createTaskFixture({ deadline: TOMORROW });
    await database.groups.doc(fixture.groupId).update({ isDeleting: true });

    await closeOverdueTasks(database, TOMORROW);

    expect(await getTask(fixture)).toMatchObject({ status: 'open' });
  });

  it('keeps a submission from 9 minutes before the deadline payable 8 hours after it', async () => {
    const enrolledFixture = await createEnrolledFixture({ deadline: TOMORROW, stars: 20 });
    const fixture = await submitWork(enrolledFixture, { now: TOMORROW - 9 * MINUTE_MS });

    await closeOverdueTasks(database, TOMORROW + MINUTE_MS);
    expect(await getEnrollment(fixture)).toMatchObject({
      state: 'submitted',
      submission: { isLate: false },
    });

    await runAsCreator(fixture, 'approveEnrollment', { now: TOMORROW + 8 * HOUR_MS });
    expect(await getStarBalance(fixture, fixture.userId)).toBe(20);
  });
});

describe('reopenTask', () => {
  async function createClosedFixture(fields) {
    const fixture = await createTaskFixture(fields);
    await runAsCreator(fixture, 'closeTask');
    return fixture;
  }

  it('opens a closed task', async () => {
    const fixture = await createClosedFixture();

    await runAsCreator(fixture, 'reopenTask');

    expect(await getTask(fixture)).toMatchObject({ status: 'open', finishedAt: null });
  });

  it('keeps finishedAt of a task with an approval', async () => {
    const fixture = await createApprovedFixture({ maxEnrollees: 2 });
    await runAsCreator(fixture, 'closeTask', { now: TOMORROW });

    await runAsCreator(fixture, 'reopenTask');

    expect(await getTask(fixture)).toMatchObject({ status: 'open', finishedAt: TOMORROW });
  });

  it('opens an overdue task without spare capacity once its deadline is later', async () => {
    const fixture = await createEnrolledFixture({ maxEnrollees: 1, deadline: TOMORROW });
    await closeOverdueTasks(database, TOMORROW);
    await editTask(fixture, { deadline: TOMORROW + HOUR_MS });

    await runAsCreator(fixture, 'reopenTask', { now: TOMORROW });

    expect(await getTask(fixture)).toMatchObject({ status: 'open' });
  });

  it('rejects a fully approved task', async () => {
    const fixture = await createApprovedFixture({ maxEnrollees: 1 });

    await expect(runAsCreator(fixture, 'reopenTask')).rejects.toMatchObject({ code: 'TASK_FULL' });
  });

  it('rejects a task whose deadline has passed', async () => {
    const fixture = await createClosedFixture({ deadline: TOMORROW });

    await expect(runAsCreator(fixture, 'reopenTask', { now: TOMORROW })).rejects.toMatchObject({
      code: 'DEADLINE_PASSED',
    });
  });

  it('rejects at 10 open tasks in a free group', async () => {
    const fixture = await createClosedFixture();
    await insertOpenTasks(fixture, 10);

    await expect(runAsCreator(fixture, 'reopenTask')).rejects.toMatchObject({
      code: 'OPEN_TASK_LIMIT',
    });
  });
});
