import { buildTask } from '../../../tests/support/buildTask';
import { findNextTask, listFilteredTasks } from './taskLists';

const MEMBER = { userId: 'user', role: 'member', status: 'active' };
const ADMIN = { ...MEMBER, role: 'admin' };

const listIds = (tasks, filter, membership = MEMBER) =>
  listFilteredTasks(tasks.map(buildTask), filter, membership).map(task => task.id);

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

describe('findNextTask', () => {
  it('returns the enrolled task with the soonest deadline', () => {
    const tasks = [
      buildTask({ id: 'other', deadline: 1, enrolledUserIds: ['other'] }),
      buildTask({ id: 'later', deadline: 3, enrolledUserIds: ['user'] }),
      buildTask({ id: 'sooner', deadline: 2, enrolledUserIds: ['user'] }),
    ];

    expect(findNextTask(tasks, 'user').id).toBe('sooner');
  });

  it('skips submitted work', () => {
    expect(findNextTask([buildTask({ submittedUserIds: ['user'] })], 'user')).toBeUndefined();
  });
});
