import { getEnrollmentId } from '@tallystar/domain';
import { listReminders } from '../support/clientWrites';
import { insertDocuments } from '../support/insertDocuments';
import { createEnrolledFixture, listProgress, runAsCreator } from '../tasks/taskFixtures';

// The rules cannot limit how many reminders and progress documents a member writes. A command that
// deleted them all could be made too large to commit, which would block a refund or a removal.

it("deletes at most 500 of a target's reminders in one command", async () => {
  const fixture = await createEnrolledFixture();
  const { groupId, userId, taskId } = fixture;
  await insertDocuments('reminders', 501, { groupId, userId, targetId: taskId });

  await runAsCreator(fixture, 'archiveTask');

  expect(await listReminders(taskId)).toHaveLength(1);
});

it("deletes at most 100 of an enrollment's progress documents in one command", async () => {
  const fixture = await createEnrolledFixture();
  const { userId, taskId } = fixture;
  await insertDocuments('progress', 101, { taskId, enrollmentId: getEnrollmentId(taskId, userId) });

  await runAsCreator(fixture, 'removeMember');

  expect(await listProgress(fixture)).toHaveLength(1);
});
