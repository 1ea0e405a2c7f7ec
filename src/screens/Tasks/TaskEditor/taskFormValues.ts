import {
  assignmentSchema,
  DEFAULT_TASK_EMOJI,
  emojiSchema,
  getDuplicateDeadline,
  isDeadlineAllowed,
  recurrenceDeadlineCheck,
  removeFormerMembers,
  taskFieldsSchema,
  type EditableTaskFields,
  type Group,
  type Recurrence,
  type Task,
} from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { buildTypedIntegerSchema } from '../../../forms/buildTypedIntegerSchema';

/** The numbers are held as they were typed. */
export type TaskFormValues = Omit<EditableTaskFields, 'stars' | 'maxEnrollees'> & {
  stars: string;
  maxEnrollees: string;
};

export type TaskFormApi = UseFormReturn<TaskFormValues, unknown, EditableTaskFields>;

/** The options of `setValue` for a change that the user made. */
export const USER_CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function getBlankFields(group: Group): EditableTaskFields {
  return {
    title: '',
    description: '',
    emoji: DEFAULT_TASK_EMOJI,
    stars: 10,
    deadline: null,
    maxEnrollees: 1,
    photoRequired: false,
    subtasks: [],
    recurrence: null,
    assignment: null,
    approvalRequired: group.isApprovalRequiredByDefault,
    isDueDayOnly: false,
  };
}

/** An earlier occurrence can still name former members, whom the server would reject. */
export function getEditableFields(task: Task, group: Group): EditableTaskFields {
  return {
    title: task.title,
    description: task.description,
    emoji: task.emoji,
    stars: task.stars,
    deadline: task.deadline,
    maxEnrollees: task.maxEnrollees,
    photoRequired: task.photoRequired,
    subtasks: task.subtasks.map(({ position, ...subtask }) => subtask),
    recurrence: task.recurrence,
    assignment: removeFormerMembers(task.assignment, group),
    approvalRequired: task.approvalRequired,
    isDueDayOnly: task.isDueDayOnly,
  };
}

/** The duplicate of a repeating task starts a series of its own, in the group's time zone. */
export function getDuplicateFields(task: Task, group: Group, now: number): EditableTaskFields {
  return {
    ...getEditableFields(task, group),
    deadline: getDuplicateDeadline(task, now),
    recurrence: task.recurrence && { ...task.recurrence, timeZone: group.timeZone },
  };
}

/** A blank task with the assignment and schedule of `previousTask`. */
export function getFollowUpFields(
  previousTask: Task,
  group: Group,
  now: number,
): EditableTaskFields {
  const { assignment, deadline, recurrence, isDueDayOnly, approvalRequired } = getDuplicateFields(
    previousTask,
    group,
    now,
  );
  return {
    ...getBlankFields(group),
    assignment,
    deadline,
    recurrence,
    isDueDayOnly,
    approvalRequired,
  };
}

export function convertToFormValues(fields: EditableTaskFields): TaskFormValues {
  return { ...fields, stars: String(fields.stars), maxEnrollees: String(fields.maxEnrollees) };
}

/**
 * `editTask` takes every field. Those that the user left at `initialFields` come from
 * `storedFields`, so that saving does not undo what another admin changed while the editor was
 * open. The subtasks stay as edited, since the server merges them one by one.
 */
export function mergeTaskEdits(
  storedFields: EditableTaskFields,
  initialFields: EditableTaskFields,
  editedFields: EditableTaskFields,
): EditableTaskFields {
  const changes = Object.entries(editedFields).filter(
    ([name, value]) => !isDeepEqual(value, initialFields[name as keyof EditableTaskFields]),
  );
  return { ...storedFields, ...Object.fromEntries(changes), subtasks: editedFields.subtasks };
}

/** `storedDeadline` is null for a new task. */
export function buildTaskFormSchema(
  storedDeadline: number | null,
): z.ZodMiniType<EditableTaskFields, TaskFormValues> {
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
      assignment: z.nullable(assignmentSchema),
      approvalRequired: z.boolean(),
      isDueDayOnly: z.boolean(),
    })
    .check(recurrenceDeadlineCheck);
}
