import { DAY_MS } from '@tallystar/domain';
import { markMissedEnrollments } from '../../../functions/src/enrollments/markMissedEnrollments';
import { tickSubtask } from '../support/clientWrites';
import { database } from '../support/testBackend';
import {
  DAILY_RECURRENCE,
  deleteAllTasks,
  editTask,
  getEnrollment,
  runAsCreator,
  runAsMember,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';
import {
  addOtherMember,
  completeWork,
  createDueDayFixture,
  createMissedFixture,
  DEADLINE,
  DUE_DAY_END,
  DUE_DAY_START,
  runMissJob,
} from './enrollmentFixtures';

async function getStateAfterJob(fixture, now) {
  await runMissJob(now);
  return (await getEnrollment(fixture)).state;
}

beforeEach(deleteAllTasks);

it('marks unsubmitted work missed at the end of its due day', async () => {
  const fixture = await createDueDayFixture();

  expect(await getStateAfterJob(fixture, DUE_DAY_END - 1)).toBe('enrolled');
  expect(await getStateAfterJob(fixture, DUE_DAY_END)).toBe('missed');
});

it('finds nothing to process on a second run', async () => {
  await createMissedFixture();

  expect(await markMissedEnrollments(database, DUE_DAY_END)).toMatchObject({ processedCount: 0 });
});

it('leaves a pending submission', async () => {
  const fixture = await completeWork(await createDueDayFixture(), { now: DEADLINE });

  expect(await getStateAfterJob(fixture, DEADLINE + 365 * DAY_MS)).toBe('submitted');
});

it('waits 24 hours after a rejection', async () => {
  const fixture = await completeWork(await createDueDayFixture(), { now: DEADLINE });
  await runAsCreator({ ...fixture, reason: 'blurry' }, 'rejectEnrollment', { now: DEADLINE });

  expect(await getStateAfterJob(fixture, DEADLINE + DAY_MS - 1)).toBe('enrolled');
  expect(await getStateAfterJob(fixture, DEADLINE + DAY_MS)).toBe('missed');
});

it('releases work that was retracted after its occurrence was skipped', async () => {
  const fixture = await createDueDayFixture({ recurrence: DAILY_RECURRENCE });
  const options = { now: DUE_DAY_START };
  await completeWork(fixture, options);
  await runAsCreator(fixture, 'skipOccurrence', options);
  await runAsMember(fixture, 'retractSubmission', options);

  expect(await getStateAfterJob(fixture, DUE_DAY_END)).toBe('withdrawn');
});

describe('missed work', () => {
  it('is submitted with its earlier ticks, as late and for approval', async () => {
    const fixture = await createDueDayFixture({
      approvalRequired: false,
      subtasks: [WIPE_SUBTASK],
    });
    await tickSubtask(fixture, 'wipe');
    await runMissJob(DUE_DAY_END);

    await completeWork(fixture, { now: DUE_DAY_END });

    expect(await getEnrollment(fixture)).toMatchObject({
      state: 'submitted',
      submission: { isLate: true },
    });
  });

  it('is in progress again when the deadline moves to a later day', async () => {
    const fixture = await createMissedFixture();

    await editTask(fixture, { deadline: DEADLINE + 2 * DAY_MS });

    expect(await getEnrollment(fixture)).toMatchObject({ state: 'enrolled', dueDay: '2100-03-12' });
  });

  it('is not at once missed by the member to whom it is reassigned', async () => {
    const fixture = await createMissedFixture();
    const otherMember = await addOtherMember(fixture);

    await runAsCreator({ ...fixture, newUserId: otherMember.userId }, 'reassignEnrollment', {
      now: DUE_DAY_END,
    });

    expect(await getStateAfterJob(otherMember, DUE_DAY_END + DAY_MS - 1)).toBe('enrolled');
  });
});
