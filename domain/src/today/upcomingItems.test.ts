import {
  buildAgendaSource,
  buildDueTask,
  buildRotationSeries,
  getJanuaryTime,
} from '../../../tests/support/buildAgendaSource';
import { buildReward } from '../../../tests/support/buildReward';
import { listUpcomingItems } from './upcomingItems';

const SERIES = buildRotationSeries({ 9: 'user-2', 10: 'user-1' });

function listItemDays(scope, { rewards = [], ...sourceFields }) {
  return listUpcomingItems(buildAgendaSource(sourceFields), rewards, scope).map(({ day }) => day);
}

function buildExpiringReward(overrides = {}) {
  return buildReward({ groupId: 'group-1', expiresAt: getJanuaryTime(12), ...overrides });
}

it('covers 14 days from today', () => {
  const tasks = [22, 21, 8, 7].map(dayOfMonth =>
    buildDueTask(`task-${dayOfMonth}`, { deadline: getJanuaryTime(dayOfMonth) }),
  );

  expect(listItemDays('mine', { tasks })).toEqual(['2027-01-08', '2027-01-21']);
});

it.each([
  ['mine', ['2027-01-10']],
  ['everyone', ['2027-01-09', '2027-01-10']],
])('lists the future turns of scope=%s', (scope, expectedDays) => {
  expect(listItemDays(scope, { seriesList: [SERIES] })).toEqual(expectedDays);
});

it("omits another member's task from scope=mine", () => {
  const tasks = [buildDueTask('Dishes', { enrolledUserIds: ['user-2'] })];

  expect(listItemDays('mine', { tasks })).toEqual([]);
});

describe('a reward', () => {
  it('that expires at midnight is listed on the day before', () => {
    const rewards = [buildExpiringReward({ expiresAt: getJanuaryTime(12, 0) })];

    expect(listItemDays('mine', { rewards })).toEqual(['2027-01-11']);
  });

  it('that expired earlier today is omitted', () => {
    const rewards = [buildExpiringReward({ expiresAt: getJanuaryTime(8, 9) })];

    expect(listItemDays('mine', { rewards })).toEqual([]);
  });

  it.each([
    ['member', 'everyone', 0],
    ['admin', 'mine', 0],
    ['admin', 'everyone', 1],
  ])('for another member gives role=%s and scope=%s %i items', (role, scope, expectedCount) => {
    const rewards = [buildExpiringReward({ eligibleUserIds: ['user-2'] })];

    expect(listItemDays(scope, { role, rewards })).toHaveLength(expectedCount);
  });
});
