import { isAbsent, MAX_BACKDATED_DAYS } from '../absences';
import {
  enrollAssignees,
  FIRST_ROTATION_INDEX,
  getNextRotationIndex,
  hasDeadlinePassed,
  hasSubmittedWork,
  isSameAssignment,
  listAddedEnrolleeIds,
  listEnrolleeIds,
  listTurnOrder,
  releaseEnrollees,
  type Assignment,
  type AvailabilityContext,
  type Task,
} from '../tasks';
import type { SeriesState, TaskSeries } from './taskSeries';

/** A backdated absence can skip this many daily occurrences before the newest one. */
const MAX_EARLIER_TURN_COUNT = MAX_BACKDATED_DAYS + 1;

/** `rotationIndex` is where the search starts if the transition has to assign the task's turn. */
export type TaskTransition = (task: Task, rotationIndex: number) => Task;

/** The index of the first assignee who is among `userIds`. */
function findAssigneeIndex(assignment: Assignment | null, userIds: string[]): number | undefined {
  const index = assignment?.userIds.findIndex(userId => userIds.includes(userId));
  return index === -1 ? undefined : index;
}

function isTurnSkipped(task: Task): boolean {
  return task.isSkipped && !hasSubmittedWork(task);
}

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

/** Restores the skipped turns that no used turn follows, so that the earliest of them is next. */
function restoreSkippedTurns(series: TaskSeries): TaskSeries {
  const { assignment, turnUserId, earlierTurns = [] } = series;
  const lastTurn = earlierTurns.at(-1);
  if (turnUserId !== null || !lastTurn?.isSkipped) {
    return series;
  }
  return restoreSkippedTurns({
    ...series,
    earlierTurns: earlierTurns.slice(0, -1),
    rotationIndex: findAssigneeIndex(assignment, [lastTurn.userId]) ?? series.rotationIndex,
  });
}

/** Moves the newest occurrence's turn to `earlierTurns`, before the next occurrence is created. */
export function recordCurrentTurn(series: TaskSeries): TaskSeries {
  const { currentTaskId: taskId, turnUserId: userId, earlierTurns = [] } = series;
  if (userId === null) {
    return series;
  }
  const turns = [...earlierTurns, { taskId, userId, isSkipped: false }];
  return { ...series, turnUserId: null, earlierTurns: turns.slice(-MAX_EARLIER_TURN_COUNT) };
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
  if (isTurnSkipped(currentTask)) {
    return { series: restoreSkippedTurns(seriesBeforeTurn), currentTask };
  }
  // An assignment of this occurrence alone does not change later turns.
  const assigneeIds = isSameAssignment(series.assignment, currentTask.assignment)
    ? listAddedEnrolleeIds(previousTask, currentTask)
    : [];
  return { series: consumeTurn(series, assigneeIds), currentTask };
}

/** As `transitionCurrentTask`, for an occurrence before the newest one. */
export function transitionEarlierTask(
  series: TaskSeries,
  previousTask: Task,
  transition: TaskTransition,
): { series: TaskSeries; task: Task } {
  const { earlierTurns = [] } = series;
  const turn = earlierTurns.find(({ taskId }) => taskId === previousTask.id);
  const holderIds = turn
    ? [turn.userId]
    : [...listEnrolleeIds(previousTask), ...previousTask.skippedUserIds];
  const rotationIndex = findAssigneeIndex(previousTask.assignment, holderIds);
  const task = transition(previousTask, rotationIndex ?? FIRST_ROTATION_INDEX);

  const isSkipped = isTurnSkipped(task);
  if (!turn || turn.isSkipped === isSkipped) {
    return { series, task };
  }
  const turns = earlierTurns.map(other => (other === turn ? { ...turn, isSkipped } : other));
  return { series: restoreSkippedTurns({ ...series, earlierTurns: turns }), task };
}

/** Where the search for the newest occurrence's turn starts, according to `earlierTurns`. */
function getCurrentTurnIndex(series: TaskSeries): number {
  const seriesBeforeTurn = restoreTurn(series);
  const lastTurn = series.earlierTurns?.at(-1);
  return lastTurn && !lastTurn.isSkipped
    ? consumeTurn(seriesBeforeTurn, [lastTurn.userId]).rotationIndex
    : restoreSkippedTurns(seriesBeforeTurn).rotationIndex;
}

/** Whether the newest occurrence is not yet due, and is still as the rotation assigned it. */
function canReassignCurrentTurn({ series, currentTask }: SeriesState, now: number): boolean {
  return (
    !hasDeadlinePassed(currentTask, now) &&
    isSameAssignment(series.assignment, currentTask.assignment) &&
    currentTask.enrolledUserIds.some(userId => userId === series.turnUserId)
  );
}

/**
 * Assigns the newest occurrence again after `earlierTask` was skipped or reopened, so that a skipped
 * date uses no turn. `previousSeries` is from before that. Returns `state` if its assignee stays.
 */
export function reassignCurrentTurn(
  { group, now }: AvailabilityContext,
  state: SeriesState,
  previousSeries: TaskSeries,
  earlierTask: Task,
): SeriesState {
  const { series, currentTask } = state;
  const turn = series.earlierTurns?.find(({ taskId }) => taskId === earlierTask.id);
  // An absent member is passed over, and does not get the turn back.
  if (!turn || isAbsent(group, turn.userId, earlierTask.dueDay)) {
    return state;
  }
  const rotationIndex = getCurrentTurnIndex(series);
  if (
    rotationIndex === getCurrentTurnIndex(previousSeries) ||
    !canReassignCurrentTurn(state, now)
  ) {
    return state;
  }

  const vacantTask = releaseEnrollees(currentTask, currentTask.enrolledUserIds);
  const task = enrollAssignees(vacantTask, group, rotationIndex);
  const addedIds = listAddedEnrolleeIds(currentTask, task);
  return addedIds.length > 0 ? { series: consumeTurn(series, addedIds), currentTask: task } : state;
}
