import {
  addNewMemberToSeries,
  applyAvailability,
  FIRST_ROTATION_INDEX,
  listAddedEnrolleeIds,
  removeFormerMembers,
  setSeriesAssignment,
  transitionCurrentTask,
  type Task,
  type TaskSeries,
  type TaskTransition,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { saveSeries } from '../series/seriesDocuments';
import { transitionTask } from '../series/transitionTask';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { saveTaskUpdates } from '../tasks/saveTaskUpdates';
import { readTask } from '../tasks/taskDocuments';
import type { AvailabilityChange } from './availabilityChanges';

function createTransition(
  context: GroupTransactionContext,
  { userId }: AvailabilityChange,
): TaskTransition {
  const userIds = userId === null ? context.group.memberIds : [userId];
  return (task, rotationIndex) => applyAvailability(context, task, userIds, rotationIndex);
}

function notifyAboutPassedTurn(
  context: GroupTransactionContext,
  storedTask: Task,
  task: Task,
): void {
  if (task.assignment?.mode === 'rotation') {
    notifyAboutTask(context, task, listAddedEnrolleeIds(storedTask, task), {
      type: 'turnAssigned',
      actorId: null,
    });
  }
}

export async function updateTaskAssignees(
  context: GroupTransactionContext,
  storedTask: Task,
  change: AvailabilityChange,
): Promise<void> {
  const task = await transitionTask(context, storedTask, createTransition(context, change));
  notifyAboutPassedTurn(context, storedTask, task);
}

/** As `updateTaskAssignees`, for several tasks without a recurrence, and so without a rotation. */
export function updateOneOffTaskAssignees(
  context: GroupTransactionContext,
  storedTasks: Task[],
  change: AvailabilityChange,
): Promise<void> {
  const transition = createTransition(context, change);
  return saveTaskUpdates(
    context,
    storedTasks.map(storedTask => ({
      storedTask,
      task: transition(storedTask, FIRST_ROTATION_INDEX),
    })),
  );
}

export async function updateSeriesAssignees(
  context: GroupTransactionContext,
  series: TaskSeries,
  change: AvailabilityChange,
): Promise<void> {
  const { group } = context;
  const currentTask = await readTask(context, series.currentTaskId);
  const assignment = removeFormerMembers(series.assignment, group);
  const state = transitionCurrentTask(
    { series: setSeriesAssignment(series, assignment), currentTask },
    createTransition(context, change),
  );

  await saveSeries(context, { series, currentTask }, state);
  notifyAboutPassedTurn(context, currentTask, state.currentTask);
  if (series.assignment && !assignment) {
    notifyAboutTask(context, currentTask, group.adminIds, {
      type: 'seriesUnassigned',
      actorId: null,
    });
  }
}

export async function addSeriesAssignee(
  context: GroupTransactionContext,
  series: TaskSeries,
  userId: string,
  rotationOffset: number,
): Promise<void> {
  const storedState = { series, currentTask: await readTask(context, series.currentTaskId) };
  const state = addNewMemberToSeries(context, storedState, userId, rotationOffset);

  await saveSeries(context, storedState, state);
  notifyAboutPassedTurn(context, storedState.currentTask, state.currentTask);
  const replacedUserIds = storedState.currentTask.enrolledUserIds.filter(
    enrolleeId => !state.currentTask.enrolledUserIds.includes(enrolleeId),
  );
  notifyAboutTask(context, state.currentTask, replacedUserIds, {
    type: 'offerTaken',
    actorId: userId,
  });
}
