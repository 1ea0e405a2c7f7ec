import { randomUUID } from 'node:crypto';
import { buildStorageKey, getEnrollmentId, TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { buildTask } from '../../support/buildTask';
import { TASK_DEFAULTS } from '../../support/scenarios';
import { addReminder } from '../support/clientWrites';
import { insertDocuments } from '../support/insertDocuments';
import {
  addMember,
  addTask,
  createTestGroup,
  database,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';

// A fixture is `{ groupId, creatorId, taskId }`, plus `userId` once it has a member and
// `submissionNumber` once that member has submitted. It serves as the input of the task commands.

export const WIPE_SUBTASK = { id: 'wipe', title: 'Wipe the counters', photoRequired: false };
export const MOP_PHOTO_SUBTASK = { id: 'mop', title: 'Mop the floor', photoRequired: true };
export const DAILY_RECURRENCE = { frequency: 'daily', interval: 1, timeZone: 'UTC' };

export async function createTaskFixture(fields = {}) {
  const group = await createTestGroup();
  return { ...group, taskId: await addTask(group, fields) };
}

export async function createMemberFixture(fields = {}) {
  const fixture = await createTaskFixture(fields);
  return { ...fixture, userId: await addMember(fixture) };
}

export async function createEnrolledFixture(fields = {}) {
  const fixture = await createMemberFixture(fields);
  await runAsMember(fixture, 'enrollInTask');
  return fixture;
}

export async function submitWork(fixture, options = {}) {
  return { ...fixture, ...(await runAsMember(fixture, 'submitEnrollment', options)) };
}

export async function createSubmittedFixture(fields = {}) {
  return submitWork(await createEnrolledFixture(fields));
}

export async function createApprovedFixture(fields = {}) {
  const fixture = await createSubmittedFixture(fields);
  await runAsCreator(fixture, 'approveEnrollment');
  return fixture;
}

export function runAsMember(fixture, name, options = {}) {
  return runCommand(fixture.userId, name, fixture, options);
}

export function runAsCreator(fixture, name, options = {}) {
  return runCommand(fixture.creatorId, name, fixture, options);
}

export function rejectWork(fixture, reason = 'blurry') {
  return runAsCreator({ ...fixture, reason }, 'rejectEnrollment');
}

/** Required fields that `fields` omits take their value from `TASK_DEFAULTS`. */
export function editTask(fixture, fields) {
  return runAsCreator({ ...fixture, ...TASK_DEFAULTS, ...fields }, 'editTask');
}

export function insertOpenTasks({ groupId }, count, fields = {}) {
  return insertDocuments('tasks', count, buildTask({ groupId, ...fields }));
}

/** A job processes every group, so it would otherwise continue the series of earlier tests. */
export async function deleteAllTasks() {
  await database.firestore.recursiveDelete(database.taskSeries);
  await database.firestore.recursiveDelete(database.tasks);
}

/** Writes the document that a finished upload leaves, and returns its key. */
export async function insertProofPhoto({ groupId, taskId, userId }, subtaskId) {
  const storageKey = buildStorageKey({
    kind: 'proof',
    groupId,
    userId,
    taskId,
    subtaskId,
    photoId: randomUUID(),
  });
  await database.proofPhotos.doc(storageKey).set({
    id: storageKey,
    groupId,
    userId,
    enrollmentId: getEnrollmentId(taskId, userId),
    subtaskId: subtaskId === TASK_PHOTO_SUBTASK_ID ? null : subtaskId,
    storageKey,
    uploadedAt: Date.now(),
    isSubmitted: false,
  });
  return storageKey;
}

export function addDeadlineReminder({ groupId, taskId }, userId) {
  return addReminder({ groupId, userId }, 'taskDeadline', taskId);
}

export function getTask({ taskId }) {
  return getDocument('tasks', taskId);
}

export function getEnrollment({ taskId, userId }) {
  return getDocument('enrollments', getEnrollmentId(taskId, userId));
}

export function listOpenTasks({ groupId }) {
  return listDocuments('tasks', { groupId, status: 'open' });
}

export function listProgress({ taskId }) {
  return listDocuments('progress', { taskId });
}

export function listGroupNotifications({ groupId }, type) {
  return listDocuments('notifications', { groupId, type });
}
