import { buildGroup } from '../../../tests/support/buildGroup';
import { buildMembership } from '../../../tests/support/buildMembership';
import { addTaskSchema, findAssignmentError } from '../tasks';
import { staggerRotations } from './rotationOffset';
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

it.each(['family', 'flatShare', 'club'])('offers a %s only repeating tasks', groupType => {
  expect(listSetupTasks(groupType, CONTEXT).filter(({ recurrence }) => !recurrence)).toEqual([]);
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
});

describe('staggerRotations', () => {
  const findFlatTask = title => findTask('flatShare', title);

  function listFirstAssigneeIds(titles, existingTitles = []) {
    const tasks = staggerRotations(titles.map(findFlatTask), existingTitles.map(findFlatTask));
    return tasks.map(({ assignment }) => assignment.userIds[0]);
  }

  it('starts three weekly rotations with three different members', () => {
    const titles = ['Take out the trash', 'Water the plants', 'Restock the basics'];

    expect(listFirstAssigneeIds(titles)).toEqual(['adult', 'child-1', 'child-2']);
  });

  it('counts daily and weekly rotations separately', () => {
    const titles = ['Take out the trash', 'Cook dinner', 'Water the plants'];

    expect(listFirstAssigneeIds(titles)).toEqual(['adult', 'adult', 'child-1']);
  });

  it("continues after the group's existing rotations", () => {
    expect(listFirstAssigneeIds(['Water the plants'], ['Take out the trash'])).toEqual(['child-1']);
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
