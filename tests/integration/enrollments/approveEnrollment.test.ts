import { TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { listReminders, tickSubtask } from '../support/clientWrites';
import {
  addMember,
  enrollAndSubmit,
  getStarBalance,
  listDocuments,
  runCommand,
} from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  addDeadlineReminder,
  createApprovedFixture,
  createEnrolledFixture,
  createSubmittedFixture,
  editTask,
  getEnrollment,
  getTask,
  insertProofPhoto,
  listGroupNotifications,
  listProgress,
  runAsCreator,
  submitWork,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';

it('pays 20 stars once, with one ledger row, when it is sent twice at once', async () => {
  const fixture = await createSubmittedFixture({ title: 'Dishes', stars: 20 });

  await Promise.all([
    runAsCreator(fixture, 'approveEnrollment'),
    runAsCreator(fixture, 'approveEnrollment'),
  ]);

  expect(await getStarBalance(fixture, fixture.userId)).toBe(20);
  expect(await listDocuments('ledger', { groupId: fixture.groupId })).toMatchObject([
    { delta: 20, reason: 'approval', balanceAfter: 20, title: 'Dishes' },
  ]);
});

it('pays every enrollee the full star value', async () => {
  const fixture = await createApprovedFixture({ stars: 20, maxEnrollees: 2 });
  const otherUserId = await addMember(fixture);

  await runCommand(
    fixture.creatorId,
    'approveEnrollment',
    await enrollAndSubmit(fixture, fixture.taskId, otherUserId),
  );

  expect(await getStarBalance(fixture, fixture.userId)).toBe(20);
  expect(await getStarBalance(fixture, otherUserId)).toBe(20);
});

it.each([
  [1, 'closed'],
  [2, 'open'],
])('leaves a task for %i %s after one approval', async (maxEnrollees, status) => {
  const fixture = await createApprovedFixture({ maxEnrollees });

  expect(await getTask(fixture)).toMatchObject({
    status,
    approvedUserIds: [fixture.userId],
    hasSubmissions: false,
    finishedAt: expect.any(Number),
  });
});

it('keeps the reminders of the task that it closes, since that may be reopened', async () => {
  const fixture = await createSubmittedFixture({ maxEnrollees: 1, deadline: TOMORROW });
  await addDeadlineReminder(fixture, fixture.creatorId);

  await runAsCreator(fixture, 'approveEnrollment');

  expect(await listReminders(fixture.taskId)).toHaveLength(1);
});

it('notifies the tasker of the stars', async () => {
  const fixture = await createApprovedFixture({ stars: 20 });

  expect(await listGroupNotifications(fixture, 'submissionApproved')).toMatchObject([
    { userId: fixture.userId, stars: 20 },
  ]);
});

it('deletes the progress, leaving the photo in the submission', async () => {
  const fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK] });
  const storageKey = await insertProofPhoto(fixture, TASK_PHOTO_SUBTASK_ID);
  await tickSubtask(fixture, 'wipe');
  await tickSubtask(fixture, TASK_PHOTO_SUBTASK_ID, storageKey);

  await runAsCreator(await submitWork(fixture), 'approveEnrollment');

  expect(await listProgress(fixture)).toEqual([]);
  expect((await getEnrollment(fixture)).submission.photos).toMatchObject([{ storageKey }]);
});

it('keeps the 12 stars that were paid on a task that is now worth 50', async () => {
  const fixture = await createApprovedFixture({ stars: 12 });

  await editTask(fixture, { stars: 50 });

  expect((await getTask(fixture)).approvals).toMatchObject([{ userId: fixture.userId, stars: 12 }]);
});
