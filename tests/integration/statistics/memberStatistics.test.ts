import { DAY_MS, getDayStatistics } from '@tallystar/domain';
import {
  completeWork,
  createMissedFixture,
  DEADLINE,
  DUE_DAY_END,
  DUE_DAY_START,
} from '../enrollments/enrollmentFixtures';
import { listDocuments } from '../support/testBackend';
import { createSubmittedFixture, runAsCreator } from '../tasks/taskFixtures';

async function readDay({ groupId, userId }, day) {
  return getDayStatistics(await listDocuments('memberStatistics', { groupId }), userId, day);
}

it("counts stars on the day of the group's time zone", async () => {
  const fixture = await createSubmittedFixture({ stars: 5 });
  await runAsCreator({ ...fixture, timeZone: 'America/New_York' }, 'editGroup');

  await runAsCreator(fixture, 'approveEnrollment', { now: Date.parse('2100-03-01T02:00Z') });

  expect(await readDay(fixture, '2100-02-28')).toMatchObject({ earnedStars: 5 });
});

it('counts a reversal on the day of its approval, a month earlier', async () => {
  const fixture = await createSubmittedFixture({ stars: 5 });
  await runAsCreator(fixture, 'approveEnrollment', { now: Date.parse('2100-03-10T12:00Z') });

  await runAsCreator(fixture, 'revokeApproval', { now: Date.parse('2100-04-10T12:00Z') });

  expect(await listDocuments('memberStatistics', { groupId: fixture.groupId })).toMatchObject([
    { month: '2100-03', days: { '2100-03-10': { earnedStars: 0, approvalCount: 0 } } },
  ]);
});

it('counts missed work that is submitted later as done on its due day', async () => {
  const fixture = await createMissedFixture();

  await completeWork(fixture, { now: DEADLINE + 3 * DAY_MS });

  expect(await readDay(fixture, '2100-03-10')).toMatchObject({
    dueCount: 1,
    doneCount: 1,
    missedCount: 0,
  });
});

it('replaces a miss with a backdated absence', async () => {
  const fixture = await createMissedFixture();

  await runAsCreator({ ...fixture, startAt: DUE_DAY_START, endAt: DUE_DAY_END }, 'setAbsence', {
    now: DEADLINE + 3 * DAY_MS,
  });

  expect(await readDay(fixture, '2100-03-10')).toMatchObject({
    isMemberAbsent: true,
    dueCount: 0,
    missedCount: 0,
  });
});
