import { addTask, getStarBalance, listDocuments } from '../support/testBackend';
import {
  createEnrolledFixture,
  createSubmittedFixture,
  getEnrollment,
  getTask,
  listOpenTasks,
  rejectWork,
  runAsCreator,
  runAsMember,
} from '../tasks/taskFixtures';

it('withdraws all enrolled work of a member who leaves the group', async () => {
  const fixture = await createEnrolledFixture();
  await runAsMember({ ...fixture, taskId: await addTask(fixture) }, 'enrollInTask');

  await runAsMember(fixture, 'leaveGroup');

  expect(await listDocuments('enrollments', { userId: fixture.userId })).toMatchObject([
    { state: 'withdrawn' },
    { state: 'withdrawn' },
  ]);
  expect(await listOpenTasks(fixture)).toMatchObject([
    { enrolledUserIds: [] },
    { enrolledUserIds: [] },
  ]);
});

it("pays a former member's submission on approval", async () => {
  const fixture = await createSubmittedFixture({ stars: 20 });
  await runAsMember(fixture, 'leaveGroup');

  await runAsCreator(fixture, 'approveEnrollment');

  expect(await getStarBalance(fixture, fixture.userId)).toBe(20);
});

it("withdraws a former member's submission on rejection", async () => {
  const fixture = await createSubmittedFixture();
  await runAsMember(fixture, 'leaveGroup');

  await rejectWork(fixture, 'blurry');

  expect(await getEnrollment(fixture)).toMatchObject({
    state: 'withdrawn',
    rejectReason: 'blurry',
  });
  expect(await getTask(fixture)).toMatchObject({ enrolledUserIds: [], submittedUserIds: [] });
});
