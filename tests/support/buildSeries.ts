import type { TaskSeries } from '@tallystar/domain';
import { TEST_TIME_ZONE } from './buildGroup';

/** A running daily series whose newest occurrence is the default task of `buildTask`. */
export function buildSeries(overrides: Partial<TaskSeries> = {}): TaskSeries {
  const startAt = overrides.startAt ?? 0;
  return {
    id: 'task',
    groupId: 'group',
    title: 'Clean the kitchen',
    description: '',
    emoji: '🍳',
    stars: 20,
    maxEnrollees: 1,
    photoRequired: false,
    subtasks: [],
    assignment: null,
    approvalRequired: true,
    isDueDayOnly: false,
    recurrence: { frequency: 'daily', interval: 1, weekdays: [], timeZone: TEST_TIME_ZONE },
    startAt,
    status: 'running',
    pauseReason: null,
    resumeAt: null,
    currentTaskId: 'task',
    currentScheduledAt: startAt,
    previousScheduledAt: null,
    rotationIndex: 0,
    turnUserId: null,
    upcomingDates: [],
    nextRunAt: startAt,
    createdBy: 'creator',
    createdAt: 0,
    ...overrides,
  };
}
