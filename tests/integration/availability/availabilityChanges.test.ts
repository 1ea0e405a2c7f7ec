import { Transaction } from 'firebase-admin/firestore';
import { applyAvailabilityChanges } from '../../../functions/src/availability/applyAvailabilityChanges';
import { openAvailabilityChanges } from '../../../functions/src/availability/availabilityChanges';
import { endMembership } from '../../../functions/src/groups/endMembership';
import { getMembership } from '../groups/groupFixtures';
import {
  createAssignedFixture,
  createGroupFixture,
  getSeries,
  listEnrolleeIndexes,
  runAsAdmin,
  runJobsAt,
} from '../series/seriesFixtures';
import { database, getDocument } from '../support/testBackend';
import { insertOpenTasks, listOpenTasks } from '../tasks/taskFixtures';

afterEach(() => jest.restoreAllMocks());

/** Commits the removal without applying it, as if the function had crashed in between. */
function commitRemoval({ groupId, now }, userId) {
  return database.firestore.runTransaction(async transaction => {
    const group = await getDocument('groups', groupId);
    endMembership({ database, transaction, group, now }, await getMembership({ groupId }, userId));
  });
}

it('finishes an interrupted removal in the next job run', async () => {
  const fixture = await createAssignedFixture('rotation', 2);
  await commitRemoval(fixture, fixture.userIds[0]);

  await runJobsAt(fixture, fixture.now);

  expect(await listEnrolleeIndexes(fixture)).toEqual([[1]]);
  expect((await openAvailabilityChanges(database).get()).size).toBe(0);
});

it("lists a series' upcoming dates while its last assignee's removal is interrupted", async () => {
  const fixture = await createAssignedFixture('all', 1);
  await commitRemoval(fixture, fixture.userIds[0]);

  await runAsAdmin(fixture, 'skipOccurrence');

  expect((await getSeries(fixture)).upcomingDates).toHaveLength(14);
});

it('removes a member with 35 enrollments in transactions of at most 30 writes', async () => {
  const fixture = await createGroupFixture(1);
  await insertOpenTasks(fixture, 35, { enrolledUserIds: fixture.userIds });
  const writeSpies = ['create', 'set', 'update', 'delete'].map(name =>
    jest.spyOn(Transaction.prototype, name),
  );

  await runAsAdmin(fixture, 'removeMember', { userId: fixture.userIds[0] });

  const transactions = writeSpies.flatMap(spy => spy.mock.contexts);
  const writeCounts = transactions.map(
    transaction => transactions.filter(other => other === transaction).length,
  );
  expect(Math.max(...writeCounts)).toBeLessThanOrEqual(30);
  expect(await listOpenTasks(fixture)).toMatchObject(Array(35).fill({ enrolledUserIds: [] }));
});

it('needs 4 transactions after the removal to release 35 enrollments', async () => {
  const fixture = await createGroupFixture(1);
  await insertOpenTasks(fixture, 35, { enrolledUserIds: fixture.userIds });
  await commitRemoval(fixture, fixture.userIds[0]);
  const runTransaction = jest.spyOn(database.firestore, 'runTransaction');

  await applyAvailabilityChanges({ database, now: fixture.now }, fixture.groupId);

  expect(runTransaction).toHaveBeenCalledTimes(4);
});
