import { buildGroup } from '../../../tests/support/buildGroup';
import { buildMembership } from '../../../tests/support/buildMembership';
import { addTaskSchema, findAssignmentError } from '../tasks';
import { listSetupTasks } from './setupTasks';

const CONTEXT = {
  group: buildGroup({ memberIds: ['adult', 'child-1', 'child-2'] }),
  members: [
    buildMembership({ userId: 'adult' }),
    buildMembership({ userId: 'child-1', isManaged: true }),
    buildMembership({ userId: 'child-2', isManaged: true }),
  ],
  meetingWeekday: 3,
  now: Date.parse('2027-01-08T12:00'),
};

function findTask(groupType, title, overrides) {
  return listSetupTasks(groupType, { ...CONTEXT, ...overrides }).find(task => task.title === title);
}

it.each(['family', 'flatShare', 'club'])('builds valid addTask inputs for a %s', groupType => {
  for (const task of listSetupTasks(groupType, CONTEXT)) {
    const input = { groupId: 'group-1', ...task };

    expect(addTaskSchema.parse(input)).toEqual(input);
    expect(findAssignmentError(task.assignment, !!task.recurrence, CONTEXT.group)).toBeNull();
  }
});

describe('family', () => {
  it.each(['Make your bed', 'Finish your homework', 'Tidy your room'])(
    'assigns "%s" to each managed member',
    title => {
      expect(findTask('family', title).assignment).toEqual({
        mode: 'all',
        userIds: ['child-1', 'child-2'],
      });
    },
  );

  it('rotates a task with a capacity of 1', () => {
    expect(findTask('family', 'Feed the pet').assignment.mode).toBe('rotation');
  });

  it('leaves a routine unassigned without a managed member', () => {
    expect(findTask('family', 'Make your bed', { members: [] }).assignment).toBeNull();
  });
});

describe('flatShare', () => {
  it('rotates through every member without approval', () => {
    expect(findTask('flatShare', 'Do the dishes')).toMatchObject({
      assignment: { mode: 'rotation', userIds: ['adult', 'child-1', 'child-2'] },
      includesNewMembers: true,
      approvalRequired: false,
    });
  });

  it('starts consecutive tasks with different members', () => {
    const tasks = listSetupTasks('flatShare', CONTEXT).slice(0, 3);

    expect(tasks.map(({ assignment }) => assignment.userIds[0])).toEqual(CONTEXT.group.memberIds);
  });
});

it("schedules a club's task on the meeting's weekday, with open capacity", () => {
  expect(findTask('club', 'Set up for the meeting')).toMatchObject({
    deadline: Date.parse('2027-01-13T21:00'),
    recurrence: { frequency: 'weekly', weekdays: [3] },
    assignment: null,
    maxEnrollees: 3,
  });
});
