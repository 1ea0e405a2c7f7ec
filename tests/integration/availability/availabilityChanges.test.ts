import { Transaction } from 'firebase-admin/firestore';
import { openAvailabilityChanges } from '../../../functions/src/availability/availabilityChanges';
import { endMembership } from '../../../functions/src/groups/endMembership';
import { getMembership } from '../groups/groupFixtures';
import {
  createAssignedFixture,
  createGroupFixture,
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

it('removes a member with 30 enrollments in transactions of at most 10 writes', async () => {
  const fixture = await createGroupFixture(1);
  await insertOpenTasks(fixture, 30, { enrolledUserIds: fixture.userIds });
  const writeSpies = ['create', 'set', 'update', 'delete'].map(name =>
    jest.spyOn(Transaction.prototype, name),
  );

  await runAsAdmin(fixture, 'removeMember', { userId: fixture.userIds[0] });

  const transactions = writeSpies.flatMap(spy => spy.mock.contexts);
  const writeCounts = transactions.map(
    transaction => transactions.filter(other => other === transaction).length,
  );
  expect(Math.max(...writeCounts)).toBeLessThanOrEqual(10);
  expect(await listOpenTasks(fixture)).toMatchObject(Array(30).fill({ enrolledUserIds: [] }));
});
