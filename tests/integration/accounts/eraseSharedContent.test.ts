import { getEnrollmentId } from '@tallystar/domain';
import {
  attachProof,
  buildChatKey,
  createEnrollment,
  createGroupWithMember,
  submitEnrollment,
} from '../media/support/photoScenarios';
import { database, getDocument, runCommand } from '../support/testBackend';

it("erases the text and the photo of a deleted account's message", async () => {
  const group = await createGroupWithMember();
  const { id } = await database.messages.add({
    groupId: group.groupId,
    senderId: group.userId,
    text: 'Done!',
    imageKey: buildChatKey(group),
  });

  await runCommand(group.userId, 'deleteAccount', {});

  expect(await getDocument('messages', id)).toMatchObject({
    text: '',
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
