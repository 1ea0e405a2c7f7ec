import {
  buildDeadlineFields,
  enrollAssignees,
  findAssignmentError,
  findOpenTaskLimitError,
  FIRST_ROTATION_INDEX,
  throwIfError,
  type AddTaskInput,
  type Task,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyMembersInBatch } from '../notifications/notifyMembersInBatch';
import { startSeries } from '../series/startSeries';
import { saveTaskUpdates } from './saveTaskUpdates';
import { countLimitedOpenTasks } from './taskDocuments';
import { buildTaskContent, NEW_TASK_FIELDS, parseSchedule } from './taskFields';

function buildNewTask(
  { database, group, userId, now }: GroupCommandContext,
  input: AddTaskInput,
): Task {
  const { id } = database.tasks.doc();
  const task: Task = {
    ...NEW_TASK_FIELDS,
    ...buildTaskContent(input, group),
    ...buildDeadlineFields(input.deadline, group.timeZone),
    id,
    groupId: group.id,
    seriesId: id,
    recurrence: null,
    createdBy: userId,
    createdAt: now,
  };
  return enrollAssignees(task, group, FIRST_ROTATION_INDEX);
}

/** Tells those who can do the task: its assignees, or else every member. */
function notifyAboutNewTask(
  context: GroupCommandContext,
  { id, title, emoji, stars, assignment }: Task,
): Promise<void> {
  return notifyMembersInBatch(context, assignment?.userIds ?? context.group.memberIds, {
    type: assignment ? 'taskAssigned' : 'taskAdded',
    actorId: context.userId,
    subjectId: id,
    title,
    emoji,
    stars,
  });
}

export async function addTask(
  context: GroupCommandContext,
  input: AddTaskInput,
): Promise<{ taskId: string }> {
  const { group, now } = context;
  const schedule = input.recurrence ? parseSchedule(input.recurrence, input.deadline) : null;
  throwIfError(findAssignmentError(input.assignment ?? null, schedule !== null, group));
  const openTaskCount = await countLimitedOpenTasks(context);
  throwIfError(findOpenTaskLimitError(group, openTaskCount, now));

  const task = buildNewTask(context, input);
  await notifyAboutNewTask(context, task);
  if (schedule) {
    await startSeries(context, { storedTask: null, task }, schedule, {
      includesNewMembers: input.includesNewMembers,
    });
  } else {
    await saveTaskUpdates(context, [{ storedTask: null, task }]);
  }
  return { taskId: task.id };
}
