import { DAY_MS } from '@tallystar/domain';
import { listReminders } from '../support/clientWrites';
import { getStarBalance, listDocuments } from '../support/testBackend';
import { TOMORROW } from '../support/times';
import {
  addDeadlineReminder,
  createApprovedFixture,
  createEnrolledFixture,
  createMemberFixture,
  createSubmittedFixture,
  createTaskFixture,
  editTask,
  getEnrollment,
  getTask,
  MOP_PHOTO_SUBTASK,
  runAsCreator,
  submitWork,
  WIPE_SUBTASK,
} from './taskFixtures';

it('keeps the emoji when the input omits it', async () => {
  const fixture = await createTaskFixture({ emoji: '🍳' });

  await editTask(fixture, { title: 'Dishes' });

  expect(await getTask(fixture)).toMatchObject({ title: 'Dishes', emoji: '🍳' });
});

it('rejects maxEnrollees below the number of enrollees', async () => {
  const fixture = await createApprovedFixture({ maxEnrollees: 3 });
  await runAsCreator(fixture, 'enrollInTask');

  await expect(editTask(fixture, { maxEnrollees: 1 })).rejects.toMatchObject({
    code: 'CAPACITY_BELOW_ENROLLEES',
    details: { enrolleeCount: 2 },
  });
});

it('closes the task when maxEnrollees is lowered to its approvals', async () => {
  const fixture = await createApprovedFixture({ maxEnrollees: 2 });

  await editTask(fixture, { maxEnrollees: 1 });

  expect(await getTask(fixture)).toMatchObject({ maxEnrollees: 1, status: 'closed' });
});

it('pays the submitted 15 stars after rejecting an edit to 1', async () => {
  const fixture = await createSubmittedFixture({ stars: 15 });

  await expect(editTask(fixture, { stars: 1 })).rejects.toMatchObject({
    code: 'TASK_HAS_SUBMISSIONS',
  });
  await runAsCreator(fixture, 'approveEnrollment');

  expect(await getStarBalance(fixture, fixture.userId)).toBe(15);
});

it('applies an added subtask to enrolled work', async () => {
  const fixture = await createEnrolledFixture();

  await editTask(fixture, { subtasks: [WIPE_SUBTASK] });

  await expect(submitWork(fixture)).rejects.toMatchObject({ code: 'SUBMISSION_INCOMPLETE' });
});

it('approves submitted work as it was before an edit', async () => {
  const fixture = await createSubmittedFixture({ title: 'Dishes' });

  await editTask(fixture, { title: 'Whole kitchen', subtasks: [MOP_PHOTO_SUBTASK] });
  await runAsCreator(fixture, 'approveEnrollment');

  expect(await getEnrollment(fixture)).toMatchObject({
    state: 'approved',
    submission: { taskTitle: 'Dishes', subtasks: [] },
  });
});

it.each([
  [{ stars: 5 }, ['taskStarsChanged']],
  [{ deadline: Date.UTC(2100, 0) }, ['taskDeadlineChanged']],
  [{ subtasks: [WIPE_SUBTASK] }, ['taskSubtasksChanged']],
  [{ title: 'Dishes' }, []],
])('after the edit %j, sends an enrollee the notifications %j', async (fields, expectedTypes) => {
  const fixture = await createEnrolledFixture();

  await editTask(fixture, fields);

  const notifications = await listDocuments('notifications', { userId: fixture.userId });
  expect(notifications.map(({ type }) => type)).toEqual(expectedTypes);
});

it("deletes every user's reminders when the deadline is removed", async () => {
  const fixture = await createMemberFixture({ deadline: TOMORROW });
  await addDeadlineReminder(fixture, fixture.creatorId);
  await addDeadlineReminder(fixture, fixture.userId);

  await editTask(fixture, { deadline: null });

  expect(await listReminders(fixture.taskId)).toEqual([]);
});

it('keeps the reminders of a fully approved task, which may be reopened', async () => {
  const fixture = await createApprovedFixture({ maxEnrollees: 2, deadline: TOMORROW });
  await addDeadlineReminder(fixture, fixture.creatorId);

  await editTask(fixture, { maxEnrollees: 1, deadline: TOMORROW });

  expect(await listReminders(fixture.taskId)).toHaveLength(1);
});

it('keeps reminders when the deadline moves', async () => {
  const fixture = await createTaskFixture({ deadline: TOMORROW });
  await addDeadlineReminder(fixture, fixture.creatorId);

  await editTask(fixture, { deadline: TOMORROW + DAY_MS });

  expect(await listReminders(fixture.taskId)).toHaveLength(1);
});
