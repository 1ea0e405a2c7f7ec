import * as z from 'zod/mini';
import {
  buildIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  emojiSchema,
  groupInputSchema,
  idSchema,
  timeSchema,
} from '../common';
import {
  MAX_ENROLLEES,
  MAX_SUBTASKS,
  MAX_TASK_DESCRIPTION_LENGTH,
  MAX_TASK_STARS,
  MAX_TASK_TITLE_LENGTH,
} from './task';

export const subtaskSchema = z.object({
  id: idSchema,
  title: buildRequiredTextSchema(MAX_TASK_TITLE_LENGTH, 'Name this subtask, or remove it.'),
  photoRequired: z.boolean(),
});

export const taskFieldsSchema = z.object({
  title: buildRequiredTextSchema(MAX_TASK_TITLE_LENGTH, 'Give the task a title.'),
  description: buildTextSchema(MAX_TASK_DESCRIPTION_LENGTH),
  emoji: z.optional(emojiSchema),
  stars: buildIntegerSchema(1, MAX_TASK_STARS),
  deadline: z.nullable(timeSchema),
  maxEnrollees: buildIntegerSchema(1, MAX_ENROLLEES),
  photoRequired: z.boolean(),
  subtasks: z
    .array(subtaskSchema)
    .check(z.maxLength(MAX_SUBTASKS, `A task can have up to ${MAX_SUBTASKS} subtasks.`)),
});

export const taskInputSchema = z.extend(groupInputSchema, { taskId: idSchema });
export type TaskInput = z.infer<typeof taskInputSchema>;

export const addTaskSchema = z.extend(groupInputSchema, taskFieldsSchema.shape);
export type AddTaskInput = z.infer<typeof addTaskSchema>;

export const editTaskSchema = z.extend(taskInputSchema, taskFieldsSchema.shape);
export type EditTaskInput = z.infer<typeof editTaskSchema>;
