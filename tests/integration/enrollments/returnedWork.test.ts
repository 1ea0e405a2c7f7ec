import {
  approveWork,
  createAssignedFixture,
  editOccurrence,
  getTimeAt,
  listEnrolleeIndexes,
  runAsAdmin,
  runAsUser,
  runJobsAt,
  setAbsence,
} from '../series/seriesFixtures';
import { deleteAllTasks, getEnrollment } from '../tasks/taskFixtures';

afterEach(deleteAllTasks);

/** The fixture is also the input of a decision on member 0's first submission. */
async function createDecisionFixture(mode, memberCount) {
  const fixture = await createAssignedFixture(mode, memberCount, { isDueDayOnly: true });
  return { ...fixture, userId: fixture.userIds[0] };
}

describe('missed work that was marked done', () => {
  it.each([
    ['withdrawn', 'a backdated absence', fixture => setAbsence(fixture, fixture.userId, 0, 0)],
    ['withdrawn', 'a skip', fixture => runAsAdmin(fixture, 'skipOccurrence')],
    [
      'enrolled',
      'a move to day 3',
      fixture => editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(3) }),
    ],
  ])('is %s when it is revoked after %s', async (expectedState, _, changeTask) => {
    const fixture = await createDecisionFixture('all', 2);
    await runJobsAt(fixture, getTimeAt(1, '12:00'));
    await approveWork(fixture, fixture.userId);
    await changeTask(fixture);

    await runAsAdmin(fixture, 'revokeApproval', { userId: fixture.userId, submissionNumber: 1 });

    expect(await getEnrollment(fixture)).toMatchObject({ state: expectedState });
  });
});

it("passes a former member's turn on when their submission is rejected", async () => {
  const fixture = await createDecisionFixture('rotation', 3);
  await runAsUser(fixture, fixture.userId, 'completeTask');
  await runAsUser(fixture, fixture.userId, 'leaveGroup');

  await runAsAdmin(fixture, 'rejectEnrollment', {
    userId: fixture.userId,
    submissionNumber: 1,
    reason: 'blurry',
  });
  await runJobsAt(fixture, getTimeAt(0));

  expect(await listEnrolleeIndexes(fixture)).toEqual([[1], [2]]);
});
