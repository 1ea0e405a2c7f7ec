import { getEnrollmentId } from '@tallystar/domain';
import {
  attachProof,
  buildChatKey,
  createEnrollment,
  createGroupWithMember,
  submitEnrollment,
} from '../media/support/photoScenarios';
import { database, getDocument, runCommand } from '../support/testBackend';

async function getMessageOfDeletedSender(text) {
  const group = await createGroupWithMember();
  const { id } = await database.messages.add({
    groupId: group.groupId,
    senderId: group.userId,
    text,
    imageKey: buildChatKey(group),
  });
  await runCommand(group.userId, 'deleteAccount', {});
  return getDocument('messages', id);
}

it("keeps the text of a deleted account's photo message", async () => {
  const message = await getMessageOfDeletedSender('Done!');

  expect(message).toMatchObject({ text: 'Done!', imageKey: null });
  expect(message.removedAt).toBeUndefined();
});

it("removes a deleted account's message that was only a photo", async () => {
  expect(await getMessageOfDeletedSender('')).toMatchObject({
    imageKey: null,
    removedAt: expect.any(Number),
  });
});

it("keeps a deleted account's submission, without its photos", async () => {
  const enrollment = await createEnrollment();
  await attachProof(enrollment);
  await submitEnrollment(enrollment);

  await runCommand(enrollment.userId, 'deleteAccount', {});

  const enrollmentId = getEnrollmentId(enrollment.taskId, enrollment.userId);
  expect(await getDocument('enrollments', enrollmentId)).toMatchObject({
    state: 'submitted',
    submission: { stars: 20, photos: [] },
  });
});
