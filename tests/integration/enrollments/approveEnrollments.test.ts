import { expectInvariants } from '../ledger/expectInvariants';
import { addMember, createTestGroup, runCommand } from '../support/testBackend';
import { createSubmittedFixture, getTask, runAsMember } from '../tasks/taskFixtures';
import {
  addAssignedTask,
  addOtherMember,
  completeWork,
  getMemberBalance,
  listMemberEntries,
} from './enrollmentFixtures';

function approveBatch(fixture, decisions, adminId = fixture.creatorId) {
  return runCommand(adminId, 'approveEnrollments', { groupId: fixture.groupId, decisions });
}

describe("a member's submissions of 1, 2 and 4 stars", () => {
  let first, second, third;

  beforeEach(async () => {
    first = await createSubmittedFixture({ stars: 1 });
    second = await completeWork(await addAssignedTask(first, { stars: 2 }));
    third = await completeWork(await addAssignedTask(first, { stars: 4 }));
  });

  it('are paid with a running balance', async () => {
    await approveBatch(first, [first, second, third]);

    expect(await listMemberEntries(first)).toMatchObject([
      { sequence: 1, balanceAfter: 1 },
      { sequence: 2, balanceAfter: 3 },
      { sequence: 3, balanceAfter: 7 },
    ]);
  });

  it('are paid except for one that was sent again since', async () => {
    await runAsMember(second, 'retractSubmission');
    await completeWork(second);

    const { errorCodes } = await approveBatch(first, [first, second, third]);

    expect(errorCodes).toEqual([null, 'STALE_SUBMISSION', null]);
    expect(await getMemberBalance(first)).toBe(5);
  });

  it('are paid once when a batch lists one twice', async () => {
    await approveBatch(first, [first, second, first]);

    expect(await getMemberBalance(first)).toBe(3);
  });

  it('are paid once when two admins send overlapping batches', async () => {
    const adminId = await addMember(first, { role: 'admin' });

    await Promise.all([
      approveBatch(first, [first, second]),
      approveBatch(first, [third, second], adminId),
    ]);

    expect(await getMemberBalance(first)).toBe(7);
    await expectInvariants(first);
  });
});

it('closes a task whose two submissions are in one batch', async () => {
  const fixture = await createSubmittedFixture({ maxEnrollees: 2 });
  const otherFixture = await completeWork(await addOtherMember(fixture));

  await approveBatch(fixture, [fixture, otherFixture]);

  expect(await getTask(fixture)).toMatchObject({
    status: 'closed',
    approvedUserIds: [fixture.userId, otherFixture.userId],
    hasSubmissions: false,
  });
});

it("answers SELF_APPROVAL only for the admin's own submission", async () => {
  const fixture = await createSubmittedFixture({ maxEnrollees: 2 });
  const adminFixture = await completeWork(await addOtherMember(fixture, { role: 'admin' }));

  const { errorCodes } = await approveBatch(fixture, [adminFixture, fixture], adminFixture.userId);

  expect(errorCodes).toEqual(['SELF_APPROVAL', null]);
});

it("answers NOT_FOUND for another group's submission", async () => {
  const otherGroupFixture = await createSubmittedFixture();

  const { errorCodes } = await approveBatch(await createTestGroup(), [otherGroupFixture]);

  expect(errorCodes).toEqual(['NOT_FOUND']);
});
