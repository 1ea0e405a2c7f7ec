import { buildTask } from '../../../tests/support/buildTask';
import { getDisplayedStars, groupByDuePeriod, listFilteredTasks } from './taskLists';

const NOW = Date.parse('2027-01-08T12:00');
const MEMBER = { userId: 'user', role: 'member', status: 'active' };
const ADMIN = { ...MEMBER, role: 'admin' };

const listIds = (tasks, filter, membership = MEMBER) =>
  listFilteredTasks(tasks.map(buildTask), filter, membership, NOW).map(task => task.id);

describe('listFilteredTasks', () => {
  it('lists only tasks with status open under Open', () => {
    const tasks = ['open', 'closed', 'archived'].map(status => ({ id: status, status }));

    expect(listIds(tasks, 'open')).toEqual(['open']);
  });

  it("lists the user's enrolled and submitted work under Mine, also on a closed task", () => {
    const tasks = [
      { id: 'enrolled', enrolledUserIds: ['user'], status: 'closed' },
      { id: 'submitted', submittedUserIds: ['user'] },
      { id: 'approved', approvedUserIds: ['user'] },
      { id: 'other', enrolledUserIds: ['other'] },
    ];

    expect(listIds(tasks, 'mine')).toEqual(['enrolled', 'submitted']);
  });

  it.each([
    ['a member their own', MEMBER, ['own']],
    ['an admin all', ADMIN, ['other', 'own']],
  ])('shows %s pending work under Submitted', (_, membership, expectedIds) => {
    const tasks = [
      { id: 'own', submittedUserIds: ['user'] },
      { id: 'other', submittedUserIds: ['other'] },
      { id: 'enrolled', enrolledUserIds: ['user'] },
    ];

    expect(listIds(tasks, 'submitted', membership)).toEqual(expectedIds);
  });

  it("lists closed tasks and the user's approved work under Done", () => {
    const tasks = [
      { id: 'approved', approvedUserIds: ['user'] },
      { id: 'closed', status: 'closed' },
      { id: 'archived', status: 'archived' },
      { id: 'other', approvedUserIds: ['other'] },
    ];

    expect(listIds(tasks, 'done')).toEqual(['approved', 'closed']);
  });

  it('keeps a closed task under Open while someone is still on it after its deadline', () => {
    const tasks = [{ id: 'late', status: 'closed', deadline: NOW, enrolledUserIds: ['other'] }];

    expect(listIds(tasks, 'open')).toEqual(['late']);
    expect(listIds(tasks, 'done')).toEqual([]);
  });

  it('orders by soonest deadline, with undated tasks last', () => {
    const tasks = [{ id: 'undated' }, { id: 'later', deadline: 2 }, { id: 'sooner', deadline: 1 }];

    expect(listIds(tasks, 'open')).toEqual(['sooner', 'later', 'undated']);
  });

  it('orders undated tasks newest first', () => {
    const tasks = [
      { id: 'first', createdAt: 1 },
      { id: 'second', createdAt: 2 },
    ];

    expect(listIds(tasks, 'open')).toEqual(['second', 'first']);
  });

  it('orders Done by newest finish', () => {
    const tasks = [
      { id: 'first', status: 'closed', finishedAt: 1, deadline: 1 },
      { id: 'second', status: 'closed', finishedAt: 2, deadline: 2 },
    ];

    expect(listIds(tasks, 'done')).toEqual(['second', 'first']);
  });
});

describe('groupByDuePeriod on 8 January', () => {
  const listPeriods = tasks =>
    groupByDuePeriod(tasks.map(buildTask), 'user', '2027-01-08').map(({ period }) => period);

  it.each([
    ['2027-01-07', 'overdue'],
    ['2027-01-08', 'today'],
    ['2027-01-09', 'tomorrow'],
    ['2027-01-14', 'thisWeek'],
    ['2027-01-15', 'later'],
    [null, 'undated'],
  ])('puts unfinished work with dueDay=%s in %s', (dueDay, expectedPeriod) => {
    expect(listPeriods([{ dueDay, enrolledUserIds: ['user'] }])).toEqual([expectedPeriod]);
  });

  it("puts an earlier day's pending submission after today's work", () => {
    const tasks = [{ dueDay: '2027-01-07', submittedUserIds: ['user'] }, { dueDay: '2027-01-08' }];

    expect(listPeriods(tasks)).toEqual(['today', 'earlier']);
  });
});

describe('getDisplayedStars for a task worth 50 that paid 12', () => {
  it.each([
    ['open', 'tasker', 12],
    ['open', 'other', 50],
    ['closed', 'other', 12],
  ])('with status=%s shows userId=%s %i stars', (status, userId, expectedStars) => {
    const approvals = [{ userId: 'tasker', stars: 12 }];
    const task = buildTask({ stars: 50, status, approvedUserIds: ['tasker'], approvals });

    expect(getDisplayedStars(task, userId)).toBe(expectedStars);
  });
});
