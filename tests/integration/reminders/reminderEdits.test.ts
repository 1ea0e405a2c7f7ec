import {
  createAssignedFixture,
  createGroupFixture,
  editOccurrence,
  getTimeAt,
  listNotifiedUserIds,
  runAsAdmin,
  runJobsAt,
} from '../series/seriesFixtures';
import { addReminder, listReminders } from '../support/clientWrites';
import { addReward, getDocument, listDocuments } from '../support/testBackend';
import { DAILY_RECURRENCE } from '../tasks/taskFixtures';

// Each fixture's time is 12:00, its task is due at 18:00, and each reminder is an hour before.

describe('a reminder on a single task', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createAssignedFixture('all', 1, { recurrence: null });
    await addReminder({ ...fixture, userId: fixture.creatorId }, 'taskDeadline', fixture.taskId);
  });

  it.each([
    ['moves within its offset', getTimeAt(0, '12:30'), false],
    ['is removed', null, true],
  ])('notifies its owner when the deadline %s', async (_, deadline, isDateRemoved) => {
    await editOccurrence(fixture, { deadline });

    const filters = { groupId: fixture.groupId, type: 'taskReminderDropped' };
    expect(await listDocuments('notifications', filters)).toMatchObject([
      { userId: fixture.creatorId, subjectId: fixture.taskId, isDateRemoved },
    ]);
  });

  it('notifies nobody when it can move with the deadline', async () => {
    await editOccurrence(fixture, { deadline: getTimeAt(0, '14:00') });

    expect(await listNotifiedUserIds(fixture, 'taskReminderDropped')).toEqual([]);
  });

  it('moves to the series when the task starts to repeat', async () => {
    await editOccurrence(fixture, { recurrence: DAILY_RECURRENCE });

    expect(await listReminders(fixture.taskId)).toMatchObject([{ targetType: 'taskSeries' }]);
  });
});

describe('the reminders of two members who take turns', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createAssignedFixture('rotation', 2);
    for (const userId of fixture.userIds) {
      await addReminder({ ...fixture, userId }, 'taskSeries', fixture.seriesId);
    }
  });

  it('notify only the member whose occurrence moves within the offset', async () => {
    await editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(0, '12:30') });

    expect(await listNotifiedUserIds(fixture, 'taskReminderDropped')).toEqual([fixture.userIds[0]]);
  });

  it('stay when the first occurrence is reassigned', async () => {
    const [userId, newUserId] = fixture.userIds;

    await runAsAdmin(fixture, 'reassignEnrollment', { userId, newUserId });

    expect(await listReminders(fixture.seriesId)).toHaveLength(2);
  });

  it('stay when an earlier occurrence is archived', async () => {
    await runJobsAt(fixture, getTimeAt(0));

    await runAsAdmin(fixture, 'archiveTask');

    expect(await listReminders(fixture.seriesId)).toHaveLength(2);
  });

  it('move to the task when it stops repeating', async () => {
    await editOccurrence(fixture, { recurrence: null, assignment: null });

    expect(
      await listDocuments('reminders', { targetId: fixture.taskId, targetType: 'taskDeadline' }),
    ).toHaveLength(2);
  });
});

it("notifies the owner of a reminder when a reward's expiry is removed", async () => {
  const fixture = await createGroupFixture(1);
  const rewardId = await addReward(fixture, { expiresAt: getTimeAt(1) });
  await addReminder({ ...fixture, userId: fixture.userIds[0] }, 'rewardExpiry', rewardId);

  await runAsAdmin(fixture, 'editReward', { rewardId, expiresAt: null });

  expect(await listNotifiedUserIds(fixture, 'rewardReminderDropped')).toEqual(fixture.userIds);
});

it.each(['tasks', 'taskSeries'])(
  'advances updatedAt in %s for a background run to detect',
  async collectionName => {
    const fixture = await createAssignedFixture('all', 1);
    const { updatedAt } = await getDocument(collectionName, fixture.taskId);

    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });

    expect((await getDocument(collectionName, fixture.taskId)).updatedAt).toBeGreaterThan(
      updatedAt,
    );
  },
);
