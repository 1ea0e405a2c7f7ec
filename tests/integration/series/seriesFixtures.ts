import { addDays, listEnrolleeIds } from '@tallystar/domain';
import { markMissedEnrollments } from '../../../functions/src/enrollments/markMissedEnrollments';
import { closeOverdueTasks } from '../../../functions/src/tasks/closeOverdueTasks';
import { createTaskOccurrences } from '../../../functions/src/tasks/createTaskOccurrences';
import { TASK_DEFAULTS } from '../../support/scenarios';
import {
  addMember,
  createTestGroup,
  database,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';
import { DAILY_RECURRENCE } from '../tasks/taskFixtures';

// A fixture is `{ groupId, creatorId, userIds, seriesId, taskId, now }`. `userIds` are its other
// members, `taskId` is the first occurrence, and `now` is the time of its commands and jobs.

/** A Monday, in the group's zone of UTC. */
const FIRST_DAY = '2100-01-04';

export function getDayAt(dayIndex) {
  return addDays(FIRST_DAY, dayIndex);
}

export function getTimeAt(dayIndex, clockTime = '18:00') {
  return Date.parse(`${getDayAt(dayIndex)}T${clockTime}Z`);
}

export function runAsUser({ groupId, taskId, seriesId, now }, userId, name, input = {}) {
  return runCommand(userId, name, { groupId, taskId, seriesId, ...input }, { now });
}

export function runAsAdmin(fixture, name, input = {}) {
  return runAsUser(fixture, fixture.creatorId, name, input);
}

export async function createGroupFixture(memberCount = 0) {
  const group = await createTestGroup();
  const userIds = [];
  while (userIds.length < memberCount) {
    userIds.push(await addMember(group));
  }
  return { ...group, userIds, now: getTimeAt(0, '12:00') };
}

/** Adds a series that is due daily at 18:00 from day 0. */
export async function addSeries(fixture, fields = {}) {
  const { taskId } = await runAsAdmin(fixture, 'addTask', {
    ...TASK_DEFAULTS,
    deadline: getTimeAt(0),
    recurrence: DAILY_RECURRENCE,
    ...fields,
  });
  return { ...fixture, taskId, seriesId: taskId };
}

export async function createSeriesFixture(fields = {}) {
  return addSeries(await createGroupFixture(), fields);
}

export async function createAssignedFixture(mode, memberCount, fields = {}) {
  const fixture = await createGroupFixture(memberCount);
  return addSeries(fixture, { assignment: { mode, userIds: fixture.userIds }, ...fields });
}

/** Sets the fixture's time and runs the jobs once. */
export async function runJobsAt(fixture, now) {
  fixture.now = now;
  for (const runJob of [createTaskOccurrences, closeOverdueTasks, markMissedEnrollments]) {
    expect(await runJob(database, now)).toMatchObject({ failedCount: 0 });
  }
}

/** Runs the jobs at 18:00 on each day from day 0 to `lastDayIndex`. */
export async function runJobsDaily(fixture, lastDayIndex) {
  for (let dayIndex = 0; dayIndex <= lastDayIndex; dayIndex += 1) {
    await runJobsAt(fixture, getTimeAt(dayIndex));
  }
}

export function getSeries({ seriesId }) {
  return getDocument('taskSeries', seriesId);
}

export async function getCurrentTask(fixture) {
  return getDocument('tasks', (await getSeries(fixture)).currentTaskId);
}

export async function listOccurrences({ seriesId }) {
  const tasks = await listDocuments('tasks', { seriesId });
  return tasks.sort((first, second) => first.createdAt - second.createdAt);
}

export async function listDeadlines(fixture) {
  return (await listOccurrences(fixture)).map(({ deadline }) => deadline);
}

/** The enrollees of each occurrence, as indexes in `fixture.userIds`. */
export async function listEnrolleeIndexes(fixture) {
  const tasks = await listOccurrences(fixture);
  return tasks.map(task =>
    listEnrolleeIds(task)
      .map(userId => fixture.userIds.indexOf(userId))
      .sort(),
  );
}

/** Sends the stored task with `changes`, as the editor does. */
export async function editOccurrence(fixture, changes, taskId = fixture.taskId) {
  return runAsAdmin(fixture, 'editTask', {
    ...(await getDocument('tasks', taskId)),
    taskId,
    ...changes,
  });
}

export function approveWork(fixture, userId, taskId = fixture.taskId) {
  return runAsAdmin(fixture, 'recordCompletion', { taskId, userId });
}

export function setAbsence(fixture, userId, firstDayIndex, lastDayIndex) {
  return runAsAdmin(fixture, 'setAbsence', {
    userId,
    startAt: getTimeAt(firstDayIndex, '00:00'),
    endAt: getTimeAt(lastDayIndex + 1, '00:00'),
  });
}

export function clearAbsence(fixture, userId) {
  return runAsAdmin(fixture, 'setAbsence', { userId, startAt: null, endAt: null });
}

export async function listNotifiedUserIds({ groupId }, type) {
  return (await listDocuments('notifications', { groupId, type })).map(({ userId }) => userId);
}
