import type { Task } from '@tallystar/domain';

/** An open task without enrollees, for tests that need no database. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task',
    groupId: 'group',
    title: 'Clean the kitchen',
    description: '',
    emoji: '🍳',
    stars: 20,
    deadline: null,
    maxEnrollees: 1,
    photoRequired: false,
    subtasks: [],
    recurrence: null,
    seriesId: 'task',
    seriesStartAt: null,
    isSeriesPaused: false,
    nextOccurrenceId: null,
    status: 'open',
    createdBy: 'creator',
    createdAt: 0,
    enrolledUserIds: [],
    submittedUserIds: [],
    approvedUserIds: [],
    hasSubmissions: Boolean(overrides.submittedUserIds?.length),
    finishedAt: null,
    ...overrides,
  };
}
