import { getStreak } from '@tallystar/domain';
import { markMissedEnrollments } from '../../../functions/src/enrollments/markMissedEnrollments';
import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { carryOverStreaks } from '../../../functions/src/statistics/carryOverStreaks';
import { closeOverdueTasks } from '../../../functions/src/tasks/closeOverdueTasks';
import { createTaskOccurrences } from '../../../functions/src/tasks/createTaskOccurrences';
import { expectInvariants } from '../ledger/expectInvariants';
import {
  database,
  getDocument,
  getStarBalance,
  listDocuments,
  runCommand,
} from '../support/testBackend';
import {
  CLUB_ID,
  findId,
  fixture,
  HOME_ID,
  loadDocuments,
  loadMigratedFixture,
  NOW,
  readAllDocuments,
} from './migrationFixtures';

const HOME = { groupId: HOME_ID };
const MEMBER_BALANCE = 100;
const FORMER_MEMBER_BALANCE = 45;

function runInHome(userId, name, input, options = {}) {
  return runCommand(userId, name, { ...HOME, ...input }, { now: NOW, ...options });
}

let migratedDocuments;

beforeAll(async () => {
  await loadMigratedFixture();
  migratedDocuments = await readAllDocuments();
});

beforeEach(() => loadDocuments(migratedDocuments));

afterEach(() => expectInvariants(HOME));

describe('a submission that was pending', () => {
  const taskId = findId('tasks', { title: 'Pending' });

  beforeEach(() =>
    runInHome('creator', 'approveEnrollment', { taskId, userId: 'member', submissionNumber: 1 }),
  );

  it('pays its stars on approval', async () => {
    expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE + 20);
  });

  it('loses its notifications on approval', async () => {
    const filters = { type: 'submissionReceived', actorId: 'member' };
    expect(await listDocuments('notifications', filters)).toEqual([]);
  });
});

describe('a format 1 approval of 40 stars', () => {
  const taskId = findId('tasks', { title: 'Approved' });
  const decision = { taskId, userId: 'member', submissionNumber: 2 };

  it('is not paid again', async () => {
    await runInHome('admin', 'approveEnrollment', decision);

    expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE);
  });

  it('is reversed by an undo', async () => {
    await runInHome('admin', 'revokeApproval', decision);

    expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE - 40);
  });

  it('is pending in an open task after an undo, with its tick and photo', async () => {
    await runInHome('admin', 'revokeApproval', decision);

    expect(await getDocument('tasks', taskId)).toMatchObject({
      status: 'open',
      submittedUserIds: ['member'],
    });
    expect(await listDocuments('progress', { taskId })).toMatchObject([
      { subtaskId: 'floor', done: true, photoKey: expect.any(String) },
    ]);
  });

  it('is paid once by a new approval after an undo', async () => {
    await runInHome('admin', 'revokeApproval', decision);
    await runInHome('admin', 'approveEnrollment', { ...decision, submissionNumber: 3 });

    expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE);
  });
});

describe('a reward with 25 + 15 of 100 stars', () => {
  const rewardId = findId('rewards', { title: 'Part-funded' });

  it('is funded by the remaining 60', async () => {
    await runInHome('member', 'contributeStars', { rewardId, stars: 60 });

    expect(await listDocuments('redemptions', { rewardId })).toMatchObject([{ stars: 100 }]);
  });

  it('does not take a contribution twice when its format 1 request is repeated', async () => {
    const options = { requestId: 'contribution-request' };
    await runInHome('member', 'contributeStars', { rewardId, stars: 25 }, options);

    expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE);
  });

  it('refunds the member and the former member when it expires', async () => {
    await expireRewards(database, Date.parse('2027-02-20T12:00Z'));

    expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE + 25);
    expect(await getStarBalance(HOME, 'former')).toBe(FORMER_MEMBER_BALANCE + 15);
  });
});

describe('series', () => {
  it("continues each one on the dates that release 1.0's jobs gave it", async () => {
    for (const { time, newDeadlinesByTitle } of fixture.laterJobRuns) {
      await closeOverdueTasks(database, Date.parse(time));
      await createTaskOccurrences(database, Date.parse(time));

      const newTasks = await listDocuments('tasks', { createdAt: new Date(time) });
      const entries = newTasks.map(task => [task.title, new Date(task.deadline).toISOString()]);
      expect(entries.sort()).toEqual(Object.entries(newDeadlinesByTitle).sort());
    }
  });

  it('resumes the paused ones on their schedules once the plan has room', async () => {
    for (const title of ['Open task 1', 'Open task 2']) {
      const input = { groupId: CLUB_ID, taskId: findId('tasks', { title }) };
      await runCommand('clubCreator', 'closeTask', input, { now: NOW });
    }

    await createTaskOccurrences(database, NOW);

    const newTasks = await listDocuments('tasks', { groupId: CLUB_ID, createdAt: new Date(NOW) });
    expect(newTasks.map(({ deadline }) => deadline).sort()).toEqual([
      Date.parse('2027-02-05T16:00Z'),
      Date.parse('2027-02-28T09:00Z'),
    ]);
  });

  it('applies an edit to the following occurrences', async () => {
    const task = await getDocument('tasks', findId('tasks', { title: 'Daily', status: 'open' }));
    await runInHome('admin', 'editTask', { ...task, taskId: task.id, stars: 8 });

    await createTaskOccurrences(database, task.deadline);

    expect(await listDocuments('tasks', { title: 'Daily', status: 'open' })).toMatchObject([
      { stars: 8, deadline: Date.parse('2027-02-06T17:00Z') },
    ]);
  });
});

it('marks only the abandoned enrollments as missed', async () => {
  await markMissedEnrollments(database, NOW);

  const enrollments = await listDocuments('enrollments', { state: 'missed' });
  expect(enrollments.map(({ dueDay }) => dueDay).sort()).toEqual(['2027-01-28', '2027-02-02']);
});

it('submits started work with its format 1 tick and photo', async () => {
  const taskId = findId('tasks', { title: 'Started' });
  const [{ photoKey }] = await listDocuments('progress', { taskId });

  await runInHome('admin', 'submitEnrollment', { taskId });

  const { submission } = await getDocument('enrollments', `${taskId}_admin`);
  expect(submission.photos).toMatchObject([{ storageKey: photoKey }]);
});

it('refunds a format 1 redemption that is cancelled', async () => {
  const redemptionId = findId('redemptions', { state: 'redeemed', userId: 'member' });

  await runInHome('admin', 'cancelRedemption', { redemptionId });

  expect(await getStarBalance(HOME, 'member')).toBe(MEMBER_BALANCE + 10);
});

it('carries a streak of 5 days in January and 4 in February over the month end', async () => {
  await carryOverStreaks(database, NOW);

  const february = await listDocuments('memberStatistics', { userId: 'member', month: '2027-02' });
  expect(getStreak(february, '2027-02-05')).toBe(9);
});
