import {
  getNextRotationIndex,
  hasSubmittedWork,
  isSameAssignment,
  listAddedEnrolleeIds,
  listTurnOrder,
  type Assignment,
  type Task,
} from '../tasks';
import type { SeriesState, TaskSeries } from './taskSeries';

/** `rotationIndex` is where the search starts if the transition has to assign the task's turn. */
export type TaskTransition = (task: Task, rotationIndex: number) => Task;

/** Advances the rotation past the first of its assignees who is among `enrolleeIds`. */
export function consumeTurn(series: TaskSeries, enrolleeIds: string[]): TaskSeries {
  const { assignment } = series;
  const turnUserId = assignment?.userIds.find(userId => enrolleeIds.includes(userId));
  if (assignment?.mode !== 'rotation' || turnUserId === undefined) {
    return series;
  }
  return { ...series, turnUserId, rotationIndex: getNextRotationIndex(assignment, turnUserId) };
}

/** Reverts `consumeTurn`, so that the same member is next. */
function restoreTurn(series: TaskSeries): TaskSeries {
  const { assignment, turnUserId } = series;
  if (!assignment || turnUserId === null) {
    return series;
  }
  return { ...series, turnUserId: null, rotationIndex: assignment.userIds.indexOf(turnUserId) };
}

/** A changed rotation continues from the current turn, or else with the member who was next. */
export function setSeriesAssignment(series: TaskSeries, assignment: Assignment | null): TaskSeries {
  const { assignment: previous, turnUserId } = series;
  const previousOrder =
    previous?.mode === 'rotation' ? listTurnOrder(previous, series.rotationIndex) : [];
  const userIds = assignment?.mode === 'rotation' ? assignment.userIds : [];
  const rotationIndex = previousOrder.map(id => userIds.indexOf(id)).find(index => index >= 0) ?? 0;
  return consumeTurn(
    { ...series, assignment, rotationIndex, turnUserId: null },
    turnUserId === null ? [] : [turnUserId],
  );
}

/** Applies `transition` to the newest occurrence, and keeps the rotation in step with the result. */
export function transitionCurrentTask(
  { series, currentTask: previousTask }: SeriesState,
  transition: TaskTransition,
): SeriesState {
  const seriesBeforeTurn = restoreTurn(series);
  const currentTask = transition(previousTask, seriesBeforeTurn.rotationIndex);
  if (currentTask.isSkipped && !hasSubmittedWork(currentTask)) {
    return { series: seriesBeforeTurn, currentTask };
  }
  // An assignment of this occurrence alone does not change later turns.
  const assigneeIds = isSameAssignment(series.assignment, currentTask.assignment)
    ? listAddedEnrolleeIds(previousTask, currentTask)
    : [];
  return { series: consumeTurn(series, assigneeIds), currentTask };
}
