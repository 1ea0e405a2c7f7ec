import { tickSubtask } from '../support/clientWrites';
import {
  createEnrolledFixture,
  createMemberFixture,
  createSubmittedFixture,
  getEnrollment,
  listGroupNotifications,
  listProgress,
  rejectWork,
  runAsCreator,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';
import {
  completeWork,
  createAssignedFixture,
  createMissedFixture,
  getMemberBalance,
  listMemberEntries,
} from './enrollmentFixtures';

async function recordAndRevoke(fixture) {
  await runAsCreator(fixture, 'recordCompletion');
  const { submissionNumber } = await getEnrollment(fixture);
  await runAsCreator({ ...fixture, submissionNumber }, 'revokeApproval');
}

it.each([
  ['missed work', createMissedFixture],
  ['work without its ticks', createEnrolledFixture],
  ['a member who takes spare capacity', createMemberFixture],
])('pays for %s on a closed task', async (_, createFixture) => {
  const fixture = await createFixture({ stars: 20, subtasks: [WIPE_SUBTASK] });
  await runAsCreator(fixture, 'closeTask');

  await runAsCreator(fixture, 'recordCompletion');

  expect(await listMemberEntries(fixture)).toMatchObject([
    { delta: 20, approval: { method: 'recorded' } },
  ]);
});

it('notifies the member of the stars', async () => {
  const fixture = await createEnrolledFixture({ stars: 20 });

  await runAsCreator(fixture, 'recordCompletion');

  expect(await listGroupNotifications(fixture, 'completionRecorded')).toMatchObject([
    { userId: fixture.userId, stars: 20 },
  ]);
});

it('pays once when it races an automatic approval', async () => {
  const fixture = await createAssignedFixture({ stars: 20, approvalRequired: false });

  await Promise.all([runAsCreator(fixture, 'recordCompletion'), completeWork(fixture)]);

  expect(await getMemberBalance(fixture)).toBe(20);
});

it('approves a submission that arrived first', async () => {
  const fixture = await createSubmittedFixture();

  await runAsCreator(fixture, 'recordCompletion');

  expect((await getEnrollment(fixture)).approval).toMatchObject({
    method: 'reviewed',
    submissionNumber: 1,
  });
});

it.each([
  ['missed', createMissedFixture],
  ['enrolled', createEnrolledFixture],
  ['withdrawn', createMemberFixture],
])('returns to state %s when it is revoked', async (state, createFixture) => {
  const fixture = await createFixture();

  await recordAndRevoke(fixture);

  expect(await getEnrollment(fixture)).toMatchObject({ state, approval: null });
});

it('restores rejected work with its reason and ticks when it is revoked', async () => {
  const fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK] });
  await tickSubtask(fixture, 'wipe');
  await rejectWork(await completeWork(fixture), 'blurry');

  await recordAndRevoke(fixture);

  expect(await getEnrollment(fixture)).toMatchObject({ rejectReason: 'blurry' });
  expect(await listProgress(fixture)).toMatchObject([{ subtaskId: 'wipe', done: true }]);
});
