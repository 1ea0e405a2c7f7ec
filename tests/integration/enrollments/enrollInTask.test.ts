import { DAY_MS } from '@tallystar/domain';
import { addMembers } from '../groups/groupFixtures';
import {
  addMember,
  collectOutcomes,
  enrollAndSubmit,
  listDocuments,
  ON_ONE_INSTANCE,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import {
  createApprovedFixture,
  createEnrolledFixture,
  createMemberFixture,
  createSubmittedFixture,
  createTaskFixture,
  getEnrollment,
  getTask,
  runAsCreator,
  runAsMember,
} from '../tasks/taskFixtures';

it('records the enrollment and lists the member on the task', async () => {
  const fixture = await createMemberFixture();

  await runAsMember(fixture, 'enrollInTask');

  expect(await getEnrollment(fixture)).toMatchObject({ state: 'enrolled', submissionNumber: 0 });
  expect(await getTask(fixture)).toMatchObject({ enrolledUserIds: [fixture.userId] });
});

it.each([
  ['enrolled', createEnrolledFixture],
  ['submitted', createSubmittedFixture],
])('changes nothing when the enrollment is already %s', async (_, createFixture) => {
  const fixture = await createFixture();
  const expectedEnrollment = await getEnrollment(fixture);

  await runAsMember(fixture, 'enrollInTask');

  expect(await getEnrollment(fixture)).toEqual(expectedEnrollment);
});

it('rejects a member who was already paid for the task', async () => {
  const fixture = await createApprovedFixture({ maxEnrollees: 2 });

  await expect(runAsMember(fixture, 'enrollInTask')).rejects.toMatchObject({
    code: 'ALREADY_APPROVED',
  });
});

it('rejects from the deadline on, before the job has closed the task', async () => {
  const deadline = Date.now() + DAY_MS;
  const fixture = await createMemberFixture({ deadline });

  await expect(runAsMember(fixture, 'enrollInTask', { now: deadline })).rejects.toMatchObject({
    code: 'DEADLINE_PASSED',
  });
});

it('counts submitted and approved work toward maxEnrollees', async () => {
  const fixture = await createApprovedFixture({ maxEnrollees: 2 });
  await enrollAndSubmit(fixture, fixture.taskId, await addMember(fixture));

  await expect(runAsCreator(fixture, 'enrollInTask')).rejects.toMatchObject({ code: 'TASK_FULL' });
});

it('enrolls exactly 3 of 20 simultaneous members in a task for 3', async () => {
  const fixture = await createTaskFixture({ maxEnrollees: 3 });
  await setSubscription(fixture.creatorId);
  const userIds = await addMembers(fixture, 20);

  const outcomes = await collectOutcomes(
    userIds.map(userId => runCommand(userId, 'enrollInTask', fixture, ON_ONE_INSTANCE)),
  );

  expect(outcomes.sort()).toEqual([...Array(3).fill('OK'), ...Array(17).fill('TASK_FULL')]);
  expect(await listDocuments('enrollments', { taskId: fixture.taskId })).toHaveLength(3);
});

it('enrolls one of two members who reach separate instances in a task for 1', async () => {
  const fixture = await createTaskFixture({ maxEnrollees: 1 });
  const userIds = await addMembers(fixture, 2);

  const outcomes = await collectOutcomes(
    userIds.map(userId => runCommand(userId, 'enrollInTask', fixture)),
  );

  expect(outcomes.sort()).toEqual(['OK', 'TASK_FULL']);
});
