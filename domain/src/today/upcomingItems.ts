import { addDays, getDay, includesDay, type DayRange } from '../days';
import { getRewardStatus, isEligible, listVisibleRewards, type Reward } from '../rewards';
import { UPCOMING_DAY_COUNT } from '../series';
import { listEnrolleeIds, type Task } from '../tasks';
import {
  listGroupTasks,
  listPlannedOccurrences,
  type AgendaGroup,
  type AgendaSource,
  type PlannedOccurrence,
} from './agendaSource';

export type UpcomingScope = 'mine' | 'everyone';

/** `time` is a deadline or an expiry, and `day` its day in the group's zone. */
export type UpcomingItem = { id: string; groupId: string; day: string; time: number } & (
  | { type: 'task'; task: Task }
  | { type: 'occurrence'; occurrence: PlannedOccurrence }
  | { type: 'reward'; reward: Reward }
);

export function getUpcomingRange(today: string): DayRange {
  return { firstDay: today, lastDay: addDays(today, UPCOMING_DAY_COUNT - 1) };
}

function getTitle(item: UpcomingItem): string {
  switch (item.type) {
    case 'task':
      return item.task.title;
    case 'occurrence':
      return item.occurrence.series.title;
    case 'reward':
      return item.reward.title;
  }
}

function listTaskItems(source: AgendaSource, groupId: string): UpcomingItem[] {
  return listGroupTasks(source, groupId).flatMap(task =>
    task.dueDay === null || task.deadline === null
      ? []
      : [{ type: 'task', id: task.id, groupId, day: task.dueDay, time: task.deadline, task }],
  );
}

function listOccurrenceItems(source: AgendaSource, groupId: string): UpcomingItem[] {
  return listPlannedOccurrences(source, groupId).map(occurrence => {
    const { id, dueDay: day, deadline: time } = occurrence;
    return { type: 'occurrence', id, groupId, day, time, occurrence };
  });
}

function listRewardItems(
  rewards: Reward[],
  { group, membership }: AgendaGroup,
  now: number,
): UpcomingItem[] {
  return listVisibleRewards(rewards, membership).flatMap(reward => {
    const { id, groupId, expiresAt: time } = reward;
    if (groupId !== group.id || time === null || getRewardStatus(reward, now) !== 'available') {
      return [];
    }
    // `expiresAt` is exclusive: an expiry at midnight belongs to the day that it ends.
    return [{ type: 'reward', id, groupId, day: getDay(time - 1, group.timeZone), time, reward }];
  });
}

function includesUser(item: UpcomingItem, userId: string): boolean {
  switch (item.type) {
    case 'task':
      return listEnrolleeIds(item.task).includes(userId);
    case 'occurrence':
      return item.occurrence.userIds.includes(userId);
    case 'reward':
      return isEligible(item.reward, userId);
  }
}

/** The deadlines, planned occurrences and reward expiries of the upcoming range, soonest first. */
export function listUpcomingItems(
  source: AgendaSource,
  rewards: Reward[],
  scope: UpcomingScope,
): UpcomingItem[] {
  return source.groups
    .flatMap(agendaGroup => {
      const range = getUpcomingRange(agendaGroup.today);
      return [
        ...listTaskItems(source, agendaGroup.group.id),
        ...listOccurrenceItems(source, agendaGroup.group.id),
        ...listRewardItems(rewards, agendaGroup, source.now),
      ].filter(({ day }) => includesDay(range, day));
    })
    .filter(item => scope === 'everyone' || includesUser(item, source.userId))
    .sort(
      (first, second) =>
        Date.parse(first.day) - Date.parse(second.day) ||
        first.time - second.time ||
        getTitle(first).localeCompare(getTitle(second)) ||
        (first.id < second.id ? -1 : 1),
    );
}
