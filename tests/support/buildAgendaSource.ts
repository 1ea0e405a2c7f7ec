import { getDay } from '@tallystar/domain';
import { buildGroup } from './buildGroup';
import { buildMembership } from './buildMembership';
import { buildSeries } from './buildSeries';
import { buildTask } from './buildTask';

/** A time in January 2027, in the test zone. */
export function getJanuaryTime(dayOfMonth, hour = 18) {
  return Date.UTC(2027, 0, dayOfMonth, hour - 1);
}

/** Friday 8 January, 15:00. */
export const AGENDA_TIME = getJanuaryTime(8, 15);

/** A task of `group-1` that `user-1` has to finish by 18:00 on 8 January. Its id is its title. */
export function buildDueTask(title, overrides = {}) {
  return buildTask({
    id: title,
    title,
    groupId: 'group-1',
    deadline: getJanuaryTime(8),
    enrolledUserIds: ['user-1'],
    ...overrides,
  });
}

/** The series "Bins" of `group-1`. `turns` maps each upcoming day of January to its assignee. */
export function buildRotationSeries(turns) {
  return buildSeries({
    id: 'series-1',
    groupId: 'group-1',
    title: 'Bins',
    assignment: { mode: 'rotation', userIds: ['user-1', 'user-2'] },
    upcomingDates: Object.entries(turns).map(([dayOfMonth, userId]) => ({
      deadline: getJanuaryTime(Number(dayOfMonth)),
      dueDay: `2027-01-${dayOfMonth.padStart(2, '0')}`,
      userIds: [userId],
    })),
  });
}

/** The agenda of `user-1`, who is in one group. */
export function buildAgendaSource({
  group = buildGroup(),
  role = 'member',
  now = AGENDA_TIME,
  ...overrides
} = {}) {
  return {
    userId: 'user-1',
    now,
    groups: [{ group, membership: buildMembership({ role }), today: getDay(now, group.timeZone) }],
    tasks: [],
    enrollments: [],
    seriesList: [],
    ...overrides,
  };
}
