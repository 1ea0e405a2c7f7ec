import {
  DEFAULT_TASK_EMOJI,
  emojiSchema,
  getDuplicateDeadline,
  isDeadlineAllowed,
  recurrenceDeadlineCheck,
  taskFieldsSchema,
  type Recurrence,
  type Task,
  type TaskFields,
  type TaskTemplateFields,
} from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { buildTypedIntegerSchema } from '../../../forms/buildTypedIntegerSchema';

export type EditableTaskFields = TaskTemplateFields & { recurrence: Recurrence | null };

/** The numbers are held as they were typed. */
export type TaskFormValues = Omit<EditableTaskFields, 'stars' | 'maxEnrollees'> & {
  stars: string;
  maxEnrollees: string;
};

export type TaskFormApi = UseFormReturn<TaskFormValues, unknown, TaskFields>;

export const BLANK_TASK_FIELDS: EditableTaskFields = {
  title: '',
  description: '',
  emoji: DEFAULT_TASK_EMOJI,
  stars: 10,
  deadline: null,
  maxEnrollees: 1,
  photoRequired: false,
  subtasks: [],
  recurrence: null,
};

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getEditableFields(task: Task): EditableTaskFields {
  const { title, description, emoji, stars, deadline, maxEnrollees, photoRequired, recurrence } =
    task;
  const subtasks = task.subtasks.map(({ position, ...subtask }) => subtask);
  return {
    title,
    description,
    emoji,
    stars,
    deadline,
    maxEnrollees,
    photoRequired,
    subtasks,
    recurrence,
  };
}

/** The duplicate of a repeating task starts a series of its own, in the device's time zone. */
export function getDuplicateFields(task: Task, now: number): EditableTaskFields {
  return {
    ...getEditableFields(task),
    deadline: getDuplicateDeadline(task, now),
    recurrence: task.recurrence && { ...task.recurrence, timeZone: getDeviceTimeZone() },
  };
}

export function convertToFormValues(fields: EditableTaskFields): TaskFormValues {
  return { ...fields, stars: String(fields.stars), maxEnrollees: String(fields.maxEnrollees) };
}

/**
 * `editTask` takes every field. Those that the user left at `initialFields` come from the current
 * `task`, so that saving does not undo what another admin changed while the editor was open.
 */
export function mergeTaskEdits(
  task: Task,
  initialFields: TaskFields,
  editedFields: TaskFields,
): TaskFields {
  const changes = Object.entries(editedFields).filter(
    ([name, value]) => !isDeepEqual(value, initialFields[name as keyof TaskFields]),
  );
  return { ...getEditableFields(task), ...Object.fromEntries(changes) };
}

/** `storedDeadline` is null for a new task. */
export function buildTaskFormSchema(
  storedDeadline: number | null,
): z.ZodMiniType<TaskFields, TaskFormValues> {
  const { shape } = taskFieldsSchema;
  return z
    .object({
      ...shape,
      emoji: emojiSchema,
      stars: buildTypedIntegerSchema(shape.stars),
      maxEnrollees: buildTypedIntegerSchema(shape.maxEnrollees),
      deadline: shape.deadline.check(
        z.refine(
          deadline => isDeadlineAllowed(deadline, storedDeadline, Date.now()),
          'That time has passed. Choose a later one.',
        ),
      ),
      // The Repeat sheet has validated it.
      recurrence: z.custom<Recurrence | null>(),
    })
    .check(recurrenceDeadlineCheck);
}
