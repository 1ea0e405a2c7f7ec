import {
  DEFAULT_TASK_EMOJI,
  type Recurrence,
  type RecurrenceInput,
  type SeriesFields,
  type Task,
  type TaskFields,
} from '@tallystar/domain';
import { assertTimeZone } from './timeZones';

export const NEW_TASK_FIELDS = {
  status: 'open',
  enrolledUserIds: [],
  submittedUserIds: [],
  approvedUserIds: [],
  hasSubmissions: false,
  finishedAt: null,
  nextOccurrenceId: null,
  isSeriesPaused: false,
} satisfies Partial<Task>;

export const NO_SERIES_FIELDS: SeriesFields = {
  recurrence: null,
  seriesStartAt: null,
  isSeriesPaused: false,
};

function parseRecurrence({ frequency, interval, weekdays, timeZone }: RecurrenceInput): Recurrence {
  assertTimeZone(timeZone);
  return {
    frequency,
    interval,
    weekdays: frequency === 'weekly' ? [...new Set(weekdays)].sort() : [],
    timeZone,
  };
}

function buildSeriesFields(input: TaskFields, storedTask: Task | undefined): SeriesFields {
  const recurrenceInput =
    input.recurrence === undefined ? storedTask?.recurrence : input.recurrence;
  if (!recurrenceInput) {
    return NO_SERIES_FIELDS;
  }

  const recurrence = parseRecurrence(recurrenceInput);
  const isSameSchedule =
    storedTask?.deadline === input.deadline &&
    storedTask.recurrence?.frequency === recurrence.frequency &&
    storedTask.recurrence.interval === recurrence.interval &&
    storedTask.recurrence.timeZone === recurrence.timeZone;
  return isSameSchedule
    ? {
        recurrence,
        seriesStartAt: storedTask.seriesStartAt,
        isSeriesPaused: storedTask.isSeriesPaused,
      }
    : { recurrence, seriesStartAt: input.deadline, isSeriesPaused: false };
}

/** The stored form of the editor's fields. Omitted ones keep their value in `storedTask`. */
export function buildEditableFields(
  input: TaskFields,
  storedTask?: Task,
): Pick<Task, keyof TaskFields | keyof SeriesFields> {
  return {
    title: input.title,
    description: input.description,
    emoji: input.emoji ?? storedTask?.emoji ?? DEFAULT_TASK_EMOJI,
    stars: input.stars,
    deadline: input.deadline,
    maxEnrollees: input.maxEnrollees,
    photoRequired: input.photoRequired,
    subtasks: input.subtasks.map((subtask, position) => ({ ...subtask, position })),
    ...buildSeriesFields(input, storedTask),
  };
}
