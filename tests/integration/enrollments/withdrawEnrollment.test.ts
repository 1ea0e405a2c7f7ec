import { listReminders, tickSubtask } from '../support/clientWrites';
import { addMember, runCommand } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  addDeadlineReminder,
  createApprovedFixture,
  createEnrolledFixture,
  createSubmittedFixture,
  getEnrollment,
  getTask,
  insertProofPhoto,
  listGroupNotifications,
  listProgress,
  MOP_PHOTO_SUBTASK,
  rejectWork,
  runAsCreator,
  runAsMember,
  submitWork,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';

it.each([
  ['the tasker leaves', runAsMember],
  ['an admin releases the tasker', runAsCreator],
])('frees the capacity when %s', async (_, runAsActor) => {
  const fixture = await createEnrolledFixture();

  await runAsActor(fixture, 'withdrawEnrollment');

  expect(await getEnrollment(fixture)).toMatchObject({ state: 'withdrawn' });
  expect(await getTask(fixture)).toMatchObject({ enrolledUserIds: [] });
});

it('notifies a released tasker', async () => {
  const fixture = await createEnrolledFixture();

  await runAsCreator(fixture, 'withdrawEnrollment');

  expect(await listGroupNotifications(fixture, 'enrollmentReleased')).toMatchObject([
    { userId: fixture.userId, actorId: fixture.creatorId },
  ]);
});

it('rejects an ordinary member who releases another', async () => {
  const fixture = await createEnrolledFixture();
  const otherUserId = await addMember(fixture);

  await expect(runCommand(otherUserId, 'withdrawEnrollment', fixture)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

it.each([
  ['submitted', createSubmittedFixture],
  ['approved', createApprovedFixture],
])('fails to withdraw %s work', async (state, createFixture) => {
  const fixture = await createFixture();

  await expect(runAsCreator(fixture, 'withdrawEnrollment')).rejects.toMatchObject({
    code: 'NOT_ENROLLED',
    details: { state },
  });
});

it('starts without ticks or photos after enrolling again', async () => {
  const fixture = await createEnrolledFixture({ subtasks: [MOP_PHOTO_SUBTASK] });
  await tickSubtask(fixture, 'mop', await insertProofPhoto(fixture, 'mop'));

  await runAsMember(fixture, 'withdrawEnrollment');
  await runAsMember(fixture, 'enrollInTask');

  await expect(submitWork(fixture)).rejects.toMatchObject({
    details: { untickedCount: 1, missingPhotoCount: 1 },
  });
});

it("keeps another enrollee's ticks", async () => {
  const fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK], maxEnrollees: 2 });
  await runAsCreator(fixture, 'enrollInTask');
  await tickSubtask({ ...fixture, userId: fixture.creatorId }, 'wipe');

  await runAsMember(fixture, 'withdrawEnrollment');

  expect(await listProgress(fixture)).toMatchObject([{ userId: fixture.creatorId }]);
});

it('continues submissionNumber after enrolling again', async () => {
  const fixture = await createSubmittedFixture();
  await rejectWork(fixture);

  await runAsMember(fixture, 'withdrawEnrollment');
  await runAsMember(fixture, 'enrollInTask');

  expect(await submitWork(fixture)).toMatchObject({ submissionNumber: 2 });
});

it("deletes only the withdrawn member's reminders for the task", async () => {
  const fixture = await createEnrolledFixture({ deadline: TOMORROW });
  await addDeadlineReminder(fixture, fixture.userId);
  await addDeadlineReminder(fixture, fixture.creatorId);

  await runAsMember(fixture, 'withdrawEnrollment');

  expect(await listReminders(fixture.taskId)).toMatchObject([{ userId: fixture.creatorId }]);
});
