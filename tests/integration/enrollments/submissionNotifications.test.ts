import { addMember } from '../support/testBackend';
import {
  createSubmittedFixture,
  listGroupNotifications,
  runAsCreator,
  runAsMember,
} from '../tasks/taskFixtures';
import { addOtherMember, completeWork, createAssignedFixture } from './enrollmentFixtures';

it.each([
  ['approveEnrollment', runAsCreator],
  ['rejectEnrollment', runAsCreator],
  ['recordCompletion', runAsCreator],
  ['retractSubmission', runAsMember],
])("clears every admin's notification of a submission on %s", async (name, runAsCaller) => {
  const fixture = await createAssignedFixture();
  await addMember(fixture, { role: 'admin' });
  const decision = await completeWork(fixture);
  expect(await listGroupNotifications(fixture, 'submissionReceived')).toHaveLength(2);

  await runAsCaller({ ...decision, reason: 'blurry' }, name);

  expect(await listGroupNotifications(fixture, 'submissionReceived')).toEqual([]);
});

it("keeps the notification of another member's submission for the same task", async () => {
  const fixture = await createSubmittedFixture({ maxEnrollees: 2 });
  const otherFixture = await completeWork(await addOtherMember(fixture));

  await runAsCreator(fixture, 'approveEnrollment');

  expect(await listGroupNotifications(fixture, 'submissionReceived')).toMatchObject([
    { actorId: otherFixture.userId },
  ]);
});
