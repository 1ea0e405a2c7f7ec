import {
  DEFAULT_TASK_EMOJI,
  DomainError,
  MAX_SUBTASKS,
  mergeSubtasks,
  NO_ENROLLEES,
  removeFormerMembers,
  type EditTaskInput,
  type Group,
  type RecurrenceInput,
  type Schedule,
  type Subtask,
  type Task,
  type TaskContent,
  type TaskFields,
} from '@tallystar/domain';
import { assertTimeZone } from '../days/timeZones';

export type ContentInput = TaskFields & Pick<EditTaskInput, 'baseSubtasks'>;

export const NEW_TASK_FIELDS = {
  ...NO_ENROLLEES,
  status: 'open',
  isSkipped: false,
  isAutoSkipped: false,
  absentUserIds: [],
  nextOccurrenceAt: null,
  finishedAt: null,
} satisfies Partial<Task>;

export function parseSchedule(
  { frequency, interval, weekdays, timeZone }: RecurrenceInput,
  deadline: number | null,
): Schedule {
  if (deadline === null) {
    throw new DomainError('INVALID_INPUT', 'deadline=null requires recurrence=null', {
      field: 'deadline',
    });
  }
  assertTimeZone(timeZone, 'recurrence.timeZone');
  const sortedWeekdays = frequency === 'weekly' ? [...new Set(weekdays)].sort() : [];
  return {
    recurrence: { frequency, interval, weekdays: sortedWeekdays, timeZone },
    startAt: deadline,
  };
}

function buildSubtasks(
  { subtasks, baseSubtasks }: ContentInput,
  storedSubtasks: Subtask[],
): Subtask[] {
  const mergedSubtasks = mergeSubtasks(baseSubtasks ?? storedSubtasks, subtasks, storedSubtasks);
  if (mergedSubtasks.length > MAX_SUBTASKS) {
    throw new DomainError(
      'INVALID_INPUT',
      `The merged subtaskCount=${mergedSubtasks.length} exceeds ${MAX_SUBTASKS}`,
      { field: 'subtasks' },
    );
  }
  return mergedSubtasks.map((subtask, position) => ({ ...subtask, position }));
}

/** The stored form of the editor's fields. Omitted ones keep their value in `stored`. */
export function buildTaskContent(
  input: ContentInput,
  group: Group,
  stored?: TaskContent,
): TaskContent {
  const { assignment = stored?.assignment ?? null } = input;
  return {
    title: input.title,
    description: input.description,
    emoji: input.emoji ?? stored?.emoji ?? DEFAULT_TASK_EMOJI,
    stars: input.stars,
    maxEnrollees: input.maxEnrollees,
    photoRequired: input.photoRequired,
    subtasks: buildSubtasks(input, stored?.subtasks ?? []),
    assignment: removeFormerMembers(assignment, group),
    approvalRequired: input.approvalRequired ?? stored?.approvalRequired ?? true,
    isDueDayOnly: input.isDueDayOnly ?? stored?.isDueDayOnly ?? false,
  };
}

export function copyTaskContent(source: TaskContent): TaskContent {
  return {
    title: source.title,
    description: source.description,
    emoji: source.emoji,
    stars: source.stars,
    maxEnrollees: source.maxEnrollees,
    photoRequired: source.photoRequired,
    subtasks: source.subtasks,
    assignment: source.assignment,
    approvalRequired: source.approvalRequired,
    isDueDayOnly: source.isDueDayOnly,
  };
}
