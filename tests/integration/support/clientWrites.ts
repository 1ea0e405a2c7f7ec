import { randomUUID } from 'node:crypto';
import { getEnrollmentId, getProgressId } from '@tallystar/domain';
import { database, listDocuments } from './testBackend';

// The documents that the app writes directly, without a command.

export async function addMessage({ groupId }, senderId, fields = {}) {
  const id = randomUUID();
  await database.messages.doc(id).set({
    groupId,
    channelType: 'group',
    channelId: groupId,
    senderId,
    text: 'Hello',
    imageKey: null,
    sentAt: Date.now(),
    ...fields,
  });
  return id;
}

export async function addReminder({ groupId, userId }, targetType, targetId) {
  const reminder = { groupId, userId, targetType, targetId, offsetMinutes: 60, repeat: 'none' };
  return (await database.reminders.add(reminder)).id;
}

export function listReminders(targetId) {
  return listDocuments('reminders', { targetId });
}

export async function tickSubtask({ groupId, taskId, userId }, subtaskId, photoKey = null) {
  const enrollmentId = getEnrollmentId(taskId, userId);
  await database.progress
    .doc(getProgressId(enrollmentId, subtaskId))
    .set({ groupId, taskId, userId, enrollmentId, subtaskId, done: true, photoKey });
}
