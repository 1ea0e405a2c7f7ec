import * as z from 'zod/mini';
import {
  buildIntegerSchema,
  buildSingleLineSchema,
  buildTextSchema,
  emojiSchema,
  groupInputSchema,
  idSchema,
  timeSchema,
} from '../common';
import { TASK_PHOTO_SUBTASK_ID } from '../enrollments/enrollment';
import {
  MAX_ENROLLEES,
  MAX_RECURRENCE_INTERVAL,
  MAX_SUBTASKS,
  MAX_TASK_DESCRIPTION_LENGTH,
  MAX_TASK_STARS,
  MAX_TASK_TITLE_LENGTH,
  RECURRENCE_FREQUENCIES,
} from './task';

/** Fits a UUID. A subtask id becomes part of a progress document's id. */
const MAX_SUBTASK_ID_LENGTH = 40;

/** The form of an IANA name. The server checks that the zone exists. */
const TIME_ZONE_PATTERN = /^[A-Za-z][\w+/-]{0,63}$/;

const subtaskSchema = z.object({
  id: idSchema.check(
    z.maxLength(MAX_SUBTASK_ID_LENGTH),
    z.refine(id => id !== TASK_PHOTO_SUBTASK_ID),
  ),
  title: buildSingleLineSchema(MAX_TASK_TITLE_LENGTH, 'Name this subtask, or remove it.'),
  photoRequired: z.boolean(),
});

export const recurrenceSchema = z
  .object({
    frequency: z.enum(RECURRENCE_FREQUENCIES),
    interval: buildIntegerSchema(1, MAX_RECURRENCE_INTERVAL),
    weekdays: z.nullish(z.array(buildIntegerSchema(1, 7)).check(z.maxLength(7))),
    timeZone: z.string().check(z.regex(TIME_ZONE_PATTERN)),
  })
  .check(
    z.refine(({ frequency, weekdays }) => frequency !== 'weekly' || Boolean(weekdays?.length), {
      path: ['weekdays'],
      error: 'Choose at least one day.',
    }),
  );
export type RecurrenceInput = z.infer<typeof recurrenceSchema>;

const taskFieldsShape = {
  title: buildSingleLineSchema(MAX_TASK_TITLE_LENGTH, 'Give the task a title.'),
  description: buildTextSchema(MAX_TASK_DESCRIPTION_LENGTH),
  emoji: z.optional(emojiSchema),
  stars: buildIntegerSchema(1, MAX_TASK_STARS),
  deadline: z.nullable(timeSchema),
  maxEnrollees: buildIntegerSchema(1, MAX_ENROLLEES),
  photoRequired: z.boolean(),
  subtasks: z.array(subtaskSchema).check(
    z.maxLength(MAX_SUBTASKS, `A task can have up to ${MAX_SUBTASKS} subtasks.`),
    z.refine(subtasks => new Set(subtasks.map(({ id }) => id)).size === subtasks.length),
  ),
  recurrence: z.nullish(recurrenceSchema),
};

export const recurrenceDeadlineCheck = z.refine<{ deadline: number | null; recurrence?: unknown }>(
  ({ deadline, recurrence }) => !recurrence || deadline !== null,
  { path: ['deadline'], error: 'A repeating task needs a deadline.' },
);

export const taskFieldsSchema = z.object(taskFieldsShape).check(recurrenceDeadlineCheck);
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskInputSchema = z.extend(groupInputSchema, { taskId: idSchema });
export type TaskInput = z.infer<typeof taskInputSchema>;

export const addTaskSchema = z
  .extend(groupInputSchema, taskFieldsShape)
  .check(recurrenceDeadlineCheck);
export type AddTaskInput = z.infer<typeof addTaskSchema>;

/** An omitted `emoji` or `recurrence` keeps its value. `recurrence: null` ends the series. */
export const editTaskSchema = z
  .extend(taskInputSchema, taskFieldsShape)
  .check(recurrenceDeadlineCheck);
export type EditTaskInput = z.infer<typeof editTaskSchema>;
