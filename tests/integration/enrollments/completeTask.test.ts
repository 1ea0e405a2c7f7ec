import {
  createMemberFixture,
  getEnrollment,
  getTask,
  listGroupNotifications,
  runAsCreator,
  runAsMember,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';
import {
  completeWork,
  createAssignedFixture,
  createDueDayFixture,
  DUE_DAY_START,
  getMemberBalance,
  listMemberEntries,
} from './enrollmentFixtures';

it('enrolls and submits a member who was not enrolled', async () => {
  const fixture = await createMemberFixture();

  expect(await runAsMember(fixture, 'completeTask')).toEqual({ submissionNumber: 1 });
  expect(await getTask(fixture)).toMatchObject({
    enrolledUserIds: [],
    submittedUserIds: [fixture.userId],
  });
});

it('enrolls nobody when a requirement is unmet', async () => {
  const fixture = await createMemberFixture({ subtasks: [WIPE_SUBTASK] });

  await expect(completeWork(fixture)).rejects.toMatchObject({ code: 'SUBMISSION_INCOMPLETE' });
  expect(await getEnrollment(fixture)).toBeUndefined();
});

it.each(['completeTask', 'submitEnrollment'])('fails %s before the due day', async name => {
  const fixture = await createDueDayFixture();

  await expect(runAsMember(fixture, name, { now: DUE_DAY_START - 1 })).rejects.toMatchObject({
    code: 'BEFORE_DUE_DAY',
  });
});

describe('a 20-star task that needs no approval', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createAssignedFixture({ stars: 20, approvalRequired: false });
  });

  it.each(['completeTask', 'submitEnrollment'])('is paid by %s', async name => {
    await runAsMember(fixture, name);

    expect(await listMemberEntries(fixture)).toMatchObject([
      { delta: 20, balanceAfter: 20, actorId: null, approval: { method: 'automatic' } },
    ]);
  });

  it('is paid once when two devices complete it at once', async () => {
    await Promise.all([completeWork(fixture), completeWork(fixture)]);

    expect(await getMemberBalance(fixture)).toBe(20);
  });

  it('notifies no admin', async () => {
    await completeWork(fixture);

    expect(await listGroupNotifications(fixture, 'submissionReceived')).toEqual([]);
  });

  it('needs approval after an admin has revoked it', async () => {
    await runAsCreator(await completeWork(fixture), 'revokeApproval');
    await runAsMember(fixture, 'retractSubmission');

    await completeWork(fixture);

    expect(await getEnrollment(fixture)).toMatchObject({ state: 'submitted' });
  });

  it('is paid again after the tasker has revoked it', async () => {
    await runAsMember(await completeWork(fixture), 'revokeApproval');

    await completeWork(fixture);

    expect(await listMemberEntries(fixture)).toMatchObject([
      { delta: 20 },
      { delta: -20 },
      { delta: 20 },
    ]);
  });
});
