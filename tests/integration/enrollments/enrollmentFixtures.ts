import { markMissedEnrollments } from '../../../functions/src/enrollments/markMissedEnrollments';
import {
  addMember,
  addTask,
  createTestGroup,
  database,
  getStarBalance,
  listDocuments,
} from '../support/testBackend';
import { runAsMember } from '../tasks/taskFixtures';

// `taskFixtures.ts` describes a fixture. A test group's time zone is UTC.

export const DEADLINE = Date.parse('2100-03-10T18:00Z');
export const DUE_DAY_START = Date.parse('2100-03-10T00:00Z');
export const DUE_DAY_END = Date.parse('2100-03-11T00:00Z');

export async function addAssignedTask(fixture, fields = {}) {
  const assignment = { mode: 'all', userIds: [fixture.userId] };
  return { ...fixture, taskId: await addTask(fixture, { assignment, ...fields }) };
}

export async function createAssignedFixture(fields = {}) {
  const group = await createTestGroup();
  return addAssignedTask({ ...group, userId: await addMember(group) }, fields);
}

/** Assigned work that is due at `DEADLINE` and only on that day. */
export function createDueDayFixture(fields = {}) {
  return createAssignedFixture({ deadline: DEADLINE, isDueDayOnly: true, ...fields });
}

export async function runMissJob(now) {
  expect(await markMissedEnrollments(database, now)).toMatchObject({ failedCount: 0 });
}

/** Work that was missed at `DUE_DAY_END`. */
export async function createMissedFixture(fields = {}) {
  const fixture = await createDueDayFixture(fields);
  await runMissJob(DUE_DAY_END);
  return fixture;
}

/** The same task, for a new member of its group. */
export async function addOtherMember(fixture, options = {}) {
  return { ...fixture, userId: await addMember(fixture, options) };
}

export async function completeWork(fixture, options = {}) {
  return { ...fixture, ...(await runAsMember(fixture, 'completeTask', options)) };
}

export function getMemberBalance(fixture) {
  return getStarBalance(fixture, fixture.userId);
}

export async function listMemberEntries({ groupId, userId }) {
  const entries = await listDocuments('ledger', { groupId, userId });
  return entries.sort((first, second) => first.sequence - second.sequence);
}
