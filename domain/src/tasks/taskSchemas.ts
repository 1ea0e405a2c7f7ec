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
import { timeZoneSchema } from '../days';
import { TASK_PHOTO_SUBTASK_ID } from '../enrollments/enrollment';
import {
  ASSIGNMENT_MODES,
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

function areUnique(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const subtaskSchema = z.object({
  id: idSchema.check(
    z.maxLength(MAX_SUBTASK_ID_LENGTH),
    z.refine(id => id !== TASK_PHOTO_SUBTASK_ID),
  ),
  title: buildSingleLineSchema(MAX_TASK_TITLE_LENGTH, 'Name this subtask, or remove it.'),
  photoRequired: z.boolean(),
});
export type SubtaskInput = z.infer<typeof subtaskSchema>;

const subtaskListSchema = z.array(subtaskSchema).check(
  z.maxLength(MAX_SUBTASKS, `A task can have up to ${MAX_SUBTASKS} subtasks.`),
  z.refine(subtasks => areUnique(subtasks.map(({ id }) => id))),
);

export const assignmentSchema = z.object({
  mode: z.enum(ASSIGNMENT_MODES),
  userIds: z
    .array(idSchema)
    .check(
      z.minLength(1, 'Choose at least one person.'),
      z.maxLength(MAX_ENROLLEES),
      z.refine(areUnique),
    ),
});

export const recurrenceSchema = z
  .object({
    frequency: z.enum(RECURRENCE_FREQUENCIES),
    interval: buildIntegerSchema(1, MAX_RECURRENCE_INTERVAL),
    weekdays: z.nullish(z.array(buildIntegerSchema(1, 7)).check(z.maxLength(7))),
    timeZone: timeZoneSchema,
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
  subtasks: subtaskListSchema,
  recurrence: z.nullish(recurrenceSchema),
  assignment: z.nullish(assignmentSchema),
  approvalRequired: z.optional(z.boolean()),
  isDueDayOnly: z.optional(z.boolean()),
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
  .extend(groupInputSchema, { ...taskFieldsShape, includesNewMembers: z.optional(z.boolean()) })
  .check(recurrenceDeadlineCheck);
export type AddTaskInput = z.infer<typeof addTaskSchema>;

const editScopeSchema = z.enum(['occurrence', 'series']);
export type EditScope = z.infer<typeof editScopeSchema>;

/** An omitted optional field keeps its value. `recurrence: null` ends the series. */
export const editTaskSchema = z
  .extend(taskInputSchema, {
    ...taskFieldsShape,
    /** Defaults to `series`. `occurrence` ignores `recurrence`. */
    scope: z.optional(editScopeSchema),
    /** The subtasks that the editor opened with. Only the differences from them are applied. */
    baseSubtasks: z.optional(subtaskListSchema),
    /** The subtasks whose ticks and photos are deleted from unsubmitted work. */
    clearedSubtaskIds: z.optional(z.array(idSchema).check(z.maxLength(MAX_SUBTASKS))),
  })
  .check(recurrenceDeadlineCheck);
export type EditTaskInput = z.infer<typeof editTaskSchema>;
