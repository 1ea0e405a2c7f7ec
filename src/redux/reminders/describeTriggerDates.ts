import type { TargetDate } from '@tallystar/domain';
import { describeTargetDate, formatInlineDayAndTime, prependGroupName } from '../../format';
import { isSameLocalDay } from '../../format/isSameLocalDay';
import type { RootRoute } from '../../routes/pushRoute';
import type { LocalNotification } from '../../services/notifications/NotificationScheduler';

export interface GroupDate extends TargetDate {
  groupName: string | undefined;
}

/** The list that shows a task due at `targetAt`. */
function getListRoute(targetAt: number, triggerAt: number): RootRoute {
  return targetAt < triggerAt || isSameLocalDay(targetAt, triggerAt)
    ? { name: 'MainTabs', params: { screen: 'Today' } }
    : { name: 'ComingUp', params: undefined };
}

function getDateRoute(date: TargetDate, triggerAt: number): RootRoute {
  const { groupId, targetType, targetId, targetAt } = date;
  switch (targetType) {
    case 'taskDeadline':
      return { name: 'TaskDetail', params: { groupId, taskId: targetId } };
    case 'taskSeries':
      return getListRoute(targetAt, triggerAt);
    case 'rewardExpiry':
      return { name: 'RewardDetail', params: { groupId, rewardId: targetId } };
    case 'fulfillment':
      return { name: 'Fulfillment', params: { groupId } };
  }
}

/** The notification for one date or for several tasks, worded for the moment `triggerAt`. */
export function describeTriggerDates(
  dates: [GroupDate, ...GroupDate[]],
  triggerAt: number,
): Pick<LocalNotification, 'title' | 'body' | 'route'> {
  if (dates.length === 1) {
    const [date] = dates;
    const titlePrefix = date.targetType === 'fulfillment' ? 'Fulfill: ' : '';
    return {
      title: `${date.emoji} ${titlePrefix}${date.title}`,
      body: prependGroupName(date.groupName, describeTargetDate(date, triggerAt)),
      route: getDateRoute(date, triggerAt),
    };
  }

  const earliestAt = Math.min(...dates.map(({ targetAt }) => targetAt));
  return {
    title: dates.every(({ targetAt }) => targetAt === earliestAt)
      ? `${dates.length} tasks due ${formatInlineDayAndTime(earliestAt, triggerAt)}`
      : `${dates.length} tasks to do`,
    body: dates.map(({ emoji, title }) => `${emoji} ${title}`).join(', '),
    route: getListRoute(earliestAt, triggerAt),
  };
}
