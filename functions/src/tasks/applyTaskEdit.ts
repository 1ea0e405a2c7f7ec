import {
  applyAvailability,
  buildDeadlineFields,
  changeAssignment,
  hasDeadlinePassed,
  isSameAssignment,
  removeFormerMembers,
  skipIfNobodyAvailable,
  type Task,
} from '@tallystar/domain';
import type { RuleContext } from './ruleContext';
import { buildTaskContent, type ContentInput } from './taskFields';

/** `storedTask` with the fields of `input` other than `recurrence`, and the enrollees they imply. */
export function applyTaskEdit(
  context: RuleContext,
  storedTask: Task,
  input: ContentInput,
  rotationIndex: number,
): Task {
  const { group, now } = context;
  const { assignment, ...content } = buildTaskContent(input, group, storedTask);
  let task: Task = { ...storedTask, ...content };
  if (input.deadline !== storedTask.deadline) {
    task = { ...task, ...buildDeadlineFields(input.deadline, group.timeZone) };
  }
  // An unchanged assignment enrolls its assignees again if all were released, but not once overdue.
  const isAssignmentChanged = !isSameAssignment(
    assignment,
    removeFormerMembers(task.assignment, group),
  );
  if (isAssignmentChanged || !hasDeadlinePassed(task, now)) {
    task = changeAssignment(task, assignment, group, rotationIndex);
  }
  if (task.dueDay !== storedTask.dueDay) {
    task = applyAvailability(context, task, group.memberIds, rotationIndex);
  }
  return isAssignmentChanged ? skipIfNobodyAvailable(task, group, now) : task;
}
