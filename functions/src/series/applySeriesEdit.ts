import {
  consumeTurn,
  hasDeadlinePassed,
  isFullyApproved,
  isSameAssignment,
  listEnrolleeIds,
  setSeriesAssignment,
  skipIfSuspended,
  transitionCurrentTask,
  transitionEarlierTask,
  type Schedule,
  type SeriesState,
  type Task,
  type TaskContent,
  type TaskSeries,
  type TaskTransition,
} from '@tallystar/domain';
import { applyTaskEdit } from '../tasks/applyTaskEdit';
import type { RuleContext } from '../tasks/ruleContext';
import { buildTaskContent, type ContentInput } from '../tasks/taskFields';
import { rebaseInput } from './rebaseInput';
import { rescheduleSeries } from './rescheduleSeries';
import { ENDED_FIELDS } from './seriesStatus';
import { refreshNextOccurrenceAt } from './upcomingDates';

/** An occurrence in the editor. `task` may be the series' `currentTask` or an earlier one. */
export interface OccurrenceState extends SeriesState {
  task: Task;
}

function transitionOccurrence(
  { task, ...state }: OccurrenceState,
  transition: TaskTransition,
  now: number,
): OccurrenceState {
  if (task.id !== state.currentTask.id) {
    const { series, task: editedTask } = transitionEarlierTask(state.series, task, transition);
    return { ...state, series, task: refreshNextOccurrenceAt(editedTask, series, now) };
  }
  const result = transitionCurrentTask(state, transition);
  return { ...result, task: result.currentTask };
}

/** "This one". */
export function applyOccurrenceEdit(
  context: RuleContext,
  state: OccurrenceState,
  input: ContentInput,
): OccurrenceState {
  return transitionOccurrence(
    state,
    (task, rotationIndex) => applyTaskEdit(context, task, input, rotationIndex),
    context.now,
  );
}

/** A task that no longer repeats has no turns, so it is assigned to whoever holds it. */
function removeRecurrence(task: Task): Task {
  const userIds = listEnrolleeIds(task);
  const holderAssignment = userIds.length > 0 ? { mode: 'all' as const, userIds } : null;
  const assignment = task.assignment?.mode === 'rotation' ? holderAssignment : task.assignment;
  return { ...task, assignment, recurrence: null, nextOccurrenceAt: null };
}

/** Repeat is turned off: the series ends, and the edited occurrence stays as an ordinary task. */
export function applyFinalEdit(
  context: RuleContext,
  state: OccurrenceState,
  input: ContentInput,
): OccurrenceState {
  const endedState = { ...state, series: { ...state.series, ...ENDED_FIELDS } };
  const editedState = isFullyApproved(state.task)
    ? endedState
    : applyOccurrenceEdit(context, endedState, input);
  const finalState = transitionOccurrence(editedState, removeRecurrence, context.now);
  // This has no effect where the edited occurrence is the newest, since that no longer repeats.
  return { ...finalState, currentTask: skipIfSuspended(finalState.currentTask, null, context.now) };
}

/** The part of a series edit that applies to `task`. */
function restrictInput(
  input: ContentInput,
  task: Task,
  deadline: number | null,
  now: number,
): ContentInput {
  return {
    ...input,
    deadline,
    stars: task.hasSubmissions ? task.stars : input.stars,
    maxEnrollees: Math.max(input.maxEnrollees, listEnrolleeIds(task).length),
    // A new assignee of overdue work would be charged for a date that they could not see.
    assignment: hasDeadlinePassed({ deadline }, now) ? undefined : input.assignment,
  };
}

function editSeriesContent(
  { group }: RuleContext,
  series: TaskSeries,
  input: ContentInput,
): TaskSeries {
  const { assignment, ...content } = buildTaskContent(input, group, series);
  const includesNewMembers =
    series.includesNewMembers === true && isSameAssignment(series.assignment, assignment);
  return setSeriesAssignment({ ...series, ...content, includesNewMembers }, assignment);
}

/** "This and future ones": changes the series, the edited occurrence and the newest one. */
export function applySeriesEdit(
  context: RuleContext,
  state: OccurrenceState,
  input: ContentInput,
  schedule: Schedule,
): OccurrenceState {
  const { now } = context;
  const { series: rescheduledSeries, deadlinesByTaskId } = rescheduleSeries(
    state,
    state.task,
    schedule,
    now,
  );

  // Such an occurrence may lack earlier series edits, which its unchanged fields must not revert.
  const isOutdated = state.task.id !== state.currentTask.id || isFullyApproved(state.task);

  function getInput(target: TaskContent): ContentInput {
    return isOutdated ? rebaseInput(input, state.task, target) : input;
  }

  function editOccurrence(task: Task, rotationIndex: number): Task {
    if (isFullyApproved(task)) {
      return task;
    }
    const deadline = deadlinesByTaskId[task.id] ?? task.deadline;
    const taskInput = restrictInput(getInput(task), task, deadline, now);
    return applyTaskEdit(
      context,
      { ...task, recurrence: rescheduledSeries.recurrence },
      taskInput,
      rotationIndex,
    );
  }

  const { series, currentTask } = transitionCurrentTask(
    { ...state, series: editSeriesContent(context, rescheduledSeries, getInput(state.series)) },
    editOccurrence,
  );
  // Whoever keeps the newest occurrence when a rotation begins has the first turn.
  const isNewRotation = state.series.assignment?.mode !== 'rotation';
  const result = {
    series: isNewRotation ? consumeTurn(series, listEnrolleeIds(currentTask)) : series,
    currentTask,
  };
  return state.task.id === currentTask.id
    ? { ...result, task: currentTask }
    : transitionOccurrence({ ...result, task: state.task }, editOccurrence, now);
}
