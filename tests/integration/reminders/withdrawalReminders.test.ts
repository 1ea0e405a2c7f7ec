import { DAY_MS } from '@tallystar/domain';
import {
  addReminder,
  createEnrolledFixture,
  listReminders,
  runAsMember,
} from '../tasks/taskFixtures';

it("deletes only the withdrawn member's reminders for the task", async () => {
  const fixture = await createEnrolledFixture({ deadline: Date.now() + DAY_MS });
  await addReminder(fixture, fixture.userId);
  await addReminder(fixture, fixture.creatorId);

  await runAsMember(fixture, 'withdrawEnrollment');

  expect(await listReminders(fixture)).toMatchObject([{ userId: fixture.creatorId }]);
});
