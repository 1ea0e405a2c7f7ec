import { getMonth, getStatisticsId } from '@tallystar/domain';

/** One member's month. `days` maps days of that month to their counts. */
export function buildStatistics(
  days,
  { groupId = 'group-1', userId = 'user-1', ...overrides } = {},
) {
  const month = getMonth(Object.keys(days)[0]);
  return {
    id: getStatisticsId(groupId, userId, month),
    groupId,
    userId,
    month,
    days,
    ...overrides,
  };
}
