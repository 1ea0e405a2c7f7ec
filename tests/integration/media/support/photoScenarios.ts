import { randomUUID } from 'node:crypto';
import { buildStorageKey, parseStorageKey } from '@tallystar/domain';
import { tickSubtask } from '../../support/clientWrites';
import {
  addMember,
  addTask,
  auth,
  createTestGroup,
  database,
  runCommand,
} from '../../support/testBackend';
import { createJpeg } from './images';
import { putPhoto } from './mediaServer';

/** A group whose creator and one member (`userId`) have logins. */
export async function createGroupWithMember() {
  const group = await createTestGroup();
  const userId = await addMember(group);
  await Promise.all([group.creatorId, userId].map(uid => auth.createUser({ uid })));
  return { ...group, userId };
}

/** The member is enrolled in a task whose one subtask, `sink`, requires a photo. */
export async function createEnrollment() {
  const group = await createGroupWithMember();
  const taskId = await addTask(group, {
    subtasks: [{ id: 'sink', title: 'Clean the sink', photoRequired: true }],
  });
  await runCommand(group.userId, 'enrollInTask', { groupId: group.groupId, taskId });
  return { ...group, taskId };
}

export function buildChatKey({ groupId, userId }) {
  return buildStorageKey({ kind: 'chat', groupId, userId, photoId: randomUUID() });
}

export function buildProofKey({ groupId, userId, taskId }, subtaskId = 'sink') {
  const photoId = randomUUID();
  return buildStorageKey({ kind: 'proof', groupId, userId, taskId, subtaskId, photoId });
}

/** Uploads a 40 by 30 JPEG as the key's owner, and returns the key. */
export async function storePhoto(storageKey) {
  const { userId } = parseStorageKey(storageKey);
  expect(await putPhoto(userId, storageKey, await createJpeg(40, 30))).toBe('OK');
  return storageKey;
}

/** Uploads proof and ticks its subtask as the app does. Returns the key. */
export async function attachProof(enrollment) {
  const photoKey = await storePhoto(buildProofKey(enrollment));
  await tickSubtask(enrollment, 'sink', photoKey);
  return photoKey;
}

export function submitEnrollment({ groupId, userId, taskId }) {
  return runCommand(userId, 'submitEnrollment', { groupId, taskId });
}

export async function countPhotoDocuments({ groupId }) {
  const counts = {};
  for (const name of ['proofPhotos', 'photos', 'photoChunks']) {
    const query = database.firestore.collection(name).where('groupId', '==', groupId);
    counts[name] = (await query.count().get()).data().count;
  }
  return counts;
}

/** Runs `interleave` during the next upload, after its precheck and before its commit. */
export function runDuringNextUpload(interleave) {
  const transcoder = require('../../../../functions/src/media/transcodePhoto');
  const spy = jest.spyOn(transcoder, 'transcodePhoto').mockImplementation(async body => {
    spy.mockRestore();
    await interleave();
    return transcoder.transcodePhoto(body);
  });
}
