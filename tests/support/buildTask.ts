import { buildDeadlineFields, NO_ENROLLEES, type Task } from '@tallystar/domain';
import { TEST_TIME_ZONE } from './buildGroup';

/** An open task without enrollees, for tests that need no database. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task',
    groupId: 'group',
    title: 'Clean the kitchen',
    description: '',
    emoji: '🍳',
    stars: 20,
    ...buildDeadlineFields(overrides.deadline ?? null, TEST_TIME_ZONE),
    maxEnrollees: 1,
    photoRequired: false,
    subtasks: [],
    assignment: null,
    approvalRequired: true,
    isDueDayOnly: false,
    recurrence: null,
    seriesId: 'task',
    nextOccurrenceAt: null,
    status: 'open',
    isSkipped: false,
    isAutoSkipped: false,
    absentUserIds: [],
    createdBy: 'creator',
    createdAt: 0,
    ...NO_ENROLLEES,
    hasSubmissions: Boolean(overrides.submittedUserIds?.length),
    finishedAt: null,
    ...overrides,
  };
}
