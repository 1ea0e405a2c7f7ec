import { randomUUID } from 'node:crypto';
import {
  buildStorageKey,
  getEnrollmentId,
  getProgressId,
  TASK_PHOTO_SUBTASK_ID,
} from '@tallystar/domain';
import { buildTask } from '../../support/buildTask';
import { TASK_DEFAULTS } from '../../support/scenarios';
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

/** Writes in one batch, which is faster than `count` commands. */
export async function insertOpenTasks({ groupId }, count, fields = {}) {
  const batch = database.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    batch.create(database.tasks.doc(), buildTask({ groupId, ...fields }));
  }
  await batch.commit();
}

/** A job processes every group, so it would otherwise continue the series of earlier tests. */
export function deleteAllTasks() {
  return database.firestore.recursiveDelete(database.tasks);
}

/** Writes the progress document as the app does. */
export async function tickSubtask({ groupId, taskId, userId }, subtaskId, photoKey = null) {
  const enrollmentId = getEnrollmentId(taskId, userId);
  const id = getProgressId(enrollmentId, subtaskId);
  await database.progress
    .doc(id)
    .set({ id, groupId, taskId, userId, enrollmentId, subtaskId, done: true, photoKey });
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

export async function addReminder({ groupId, taskId }, userId) {
  await database.reminders.add({
    groupId,
    userId,
    targetType: 'taskDeadline',
    targetId: taskId,
    offsetMinutes: 60,
    repeat: 'none',
  });
}

export const getTask = ({ taskId }) => getDocument('tasks', taskId);
export const getEnrollment = ({ taskId, userId }) =>
  getDocument('enrollments', getEnrollmentId(taskId, userId));
export const listOpenTasks = ({ groupId }) => listDocuments('tasks', { groupId, status: 'open' });
export const listProgress = ({ taskId }) => listDocuments('progress', { taskId });
export const listReminders = ({ taskId }) => listDocuments('reminders', { targetId: taskId });
export const listNotifications = ({ groupId }, type) =>
  listDocuments('notifications', { groupId, type });
