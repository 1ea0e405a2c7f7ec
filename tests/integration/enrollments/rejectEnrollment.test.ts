import { tickSubtask } from '../support/clientWrites';
import {
  createEnrolledFixture,
  createSubmittedFixture,
  getEnrollment,
  listGroupNotifications,
  listProgress,
  rejectWork,
  submitWork,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';

it('returns the work to enrolled with its ticks and the reason "blurry"', async () => {
  const fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK] });
  await tickSubtask(fixture, 'wipe');

  await rejectWork(await submitWork(fixture), 'blurry');

  expect(await getEnrollment(fixture)).toMatchObject({ state: 'enrolled', rejectReason: 'blurry' });
  expect(await listProgress(fixture)).toMatchObject([{ subtaskId: 'wipe', done: true }]);
});

it('rejects a blank reason', async () => {
  const fixture = await createSubmittedFixture();

  await expect(rejectWork(fixture, '  ')).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    details: { field: 'reason' },
  });
});

it('notifies the tasker of the reason', async () => {
  const fixture = await createSubmittedFixture();

  await rejectWork(fixture, 'blurry');

  expect(await listGroupNotifications(fixture, 'submissionRejected')).toMatchObject([
    { userId: fixture.userId, note: 'blurry' },
  ]);
});

it('keeps the rejection only in the history after the next submission', async () => {
  const fixture = await createSubmittedFixture();
  await rejectWork(fixture, 'blurry');

  await submitWork(fixture);

  expect(await getEnrollment(fixture)).toMatchObject({
    rejectReason: null,
    history: [
      { type: 'submitted', submissionNumber: 1, actorId: fixture.userId },
      { type: 'rejected', submissionNumber: 1, actorId: fixture.creatorId, reason: 'blurry' },
      { type: 'submitted', submissionNumber: 2, actorId: fixture.userId },
    ],
  });
});
