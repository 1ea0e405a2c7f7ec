import { TASK_DEFAULTS } from '../../support/scenarios';
import { createMissedFixture, DUE_DAY_END, DUE_DAY_START } from '../enrollments/enrollmentFixtures';
import { listReminders, tickSubtask } from '../support/clientWrites';
import { listDocuments } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  addDeadlineReminder,
  createApprovedFixture,
  createEnrolledFixture,
  createMemberFixture,
  createSubmittedFixture,
  createTaskFixture,
  getEnrollment,
  getTask,
  listGroupNotifications,
  listProgress,
  runAsCreator,
  runAsMember,
  WIPE_SUBTASK,
} from './taskFixtures';

it('rejects while a submission is pending', async () => {
  const fixture = await createSubmittedFixture();

  await expect(runAsCreator(fixture, 'archiveTask')).rejects.toMatchObject({
    code: 'TASK_HAS_SUBMISSIONS',
    details: { submissionCount: 1 },
  });
});

it('withdraws every enrolled member', async () => {
  const fixture = await createEnrolledFixture({ maxEnrollees: 2 });
  await runAsCreator(fixture, 'enrollInTask');

  await runAsCreator(fixture, 'archiveTask');

  expect(await getTask(fixture)).toMatchObject({ status: 'archived', enrolledUserIds: [] });
  expect(await listDocuments('enrollments', { taskId: fixture.taskId })).toMatchObject([
    { state: 'withdrawn' },
    { state: 'withdrawn' },
  ]);
});

it('notifies a withdrawn member', async () => {
  const fixture = await createEnrolledFixture();

  await runAsCreator(fixture, 'archiveTask');

  expect(await listGroupNotifications(fixture, 'taskArchived')).toMatchObject([
    { userId: fixture.userId },
  ]);
});

it('keeps approved work with its history', async () => {
  const fixture = await createApprovedFixture();

  await runAsCreator(fixture, 'archiveTask');

  expect(await getEnrollment(fixture)).toMatchObject({
    state: 'approved',
    history: [{ type: 'submitted' }, { type: 'approved' }],
  });
});

describe('missed work', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createMissedFixture({ subtasks: [WIPE_SUBTASK] });
    await tickSubtask(fixture, 'wipe');
    await runAsCreator(fixture, 'archiveTask');
  });

  it('stays in the statistics', async () => {
    expect(await listDocuments('memberStatistics', { userId: fixture.userId })).toMatchObject([
      { days: { '2100-03-10': { dueCount: 1, missedCount: 1 } } },
    ]);
  });

  it('loses its progress', async () => {
    expect(await listProgress(fixture)).toEqual([]);
  });

  it('cannot be submitted', async () => {
    await expect(runAsMember(fixture, 'submitEnrollment')).rejects.toMatchObject({
      code: 'TASK_ARCHIVED',
    });
  });

  it('is withdrawn by a backdated absence', async () => {
    const absence = { startAt: DUE_DAY_START, endAt: DUE_DAY_END };

    await runAsCreator({ ...fixture, ...absence }, 'setAbsence', { now: DUE_DAY_END });

    expect(await getEnrollment(fixture)).toMatchObject({ state: 'withdrawn' });
  });
});

it("deletes another user's reminder", async () => {
  const fixture = await createMemberFixture({ deadline: TOMORROW });
  await addDeadlineReminder(fixture, fixture.userId);

  await runAsCreator(fixture, 'archiveTask');

  expect(await listReminders(fixture.taskId)).toEqual([]);
});

it.each(['editTask', 'closeTask', 'reopenTask'])('rejects %s afterwards', async name => {
  const fixture = await createTaskFixture();

  await runAsCreator(fixture, 'archiveTask');

  await expect(runAsCreator({ ...fixture, ...TASK_DEFAULTS }, name)).rejects.toMatchObject({
    code: 'TASK_ARCHIVED',
  });
});
