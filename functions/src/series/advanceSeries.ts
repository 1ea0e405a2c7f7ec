import {
  buildDeadlineFields,
  consumeTurn,
  enrollAssignees,
  hasDeadlinePassed,
  isNobodyAvailable,
  markReopened,
  recordCurrentTurn,
  transitionCurrentTask,
  type SeriesState,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import type { RuleContext } from '../tasks/ruleContext';
import { copyTaskContent, NEW_TASK_FIELDS } from '../tasks/taskFields';
import { getNextDeadline } from './deadlines';
import { ENDED_FIELDS, RUNNING_FIELDS } from './seriesStatus';
import { getScheduleCursor, refreshDates } from './upcomingDates';

function updateStatus({ series, currentTask }: SeriesState, now: number): TaskSeries {
  if (currentTask.status === 'archived') {
    return { ...series, ...ENDED_FIELDS };
  }
  const canResume =
    series.pauseReason === 'planLimit' || (series.resumeAt !== null && series.resumeAt <= now);
  return canResume ? { ...series, ...RUNNING_FIELDS } : series;
}

function restoreCurrentTask({ group, now }: RuleContext, state: SeriesState): SeriesState {
  const { isAutoSkipped, assignment, dueDay } = state.currentTask;
  if (
    !isAutoSkipped ||
    hasDeadlinePassed(state.currentTask, now) ||
    isNobodyAvailable(assignment, group, dueDay)
  ) {
    return state;
  }
  return transitionCurrentTask(state, (task, rotationIndex) =>
    markReopened(task, group, rotationIndex),
  );
}

/** Dates that passed during an outage or a pause get no occurrence, since nobody could see them. */
function addOccurrence(
  { group, now }: RuleContext,
  state: SeriesState,
  taskId: string,
): SeriesState {
  const { series } = state;
  const deadline = getNextDeadline(series, getScheduleCursor(series, now));
  const deadlineFields = buildDeadlineFields(deadline, group.timeZone);
  if (isNobodyAvailable(series.assignment, group, deadlineFields.dueDay)) {
    return state;
  }

  const newTask: Task = {
    ...NEW_TASK_FIELDS,
    ...copyTaskContent(series),
    ...deadlineFields,
    id: taskId,
    groupId: group.id,
    seriesId: series.id,
    recurrence: series.recurrence,
    createdBy: series.createdBy,
    createdAt: now,
  };
  const currentTask = enrollAssignees(newTask, group, series.rotationIndex);
  return {
    series: {
      ...consumeTurn(recordCurrentTurn(series), currentTask.enrolledUserIds),
      currentTaskId: taskId,
      currentScheduledAt: deadline,
      previousScheduledAt: series.currentScheduledAt,
    },
    currentTask,
  };
}

/**
 * The series as it should be at `context.now`, provided that the plan has room. If the next occurrence
 * is due, it becomes the result's `currentTask`, with id `newTaskId`.
 */
export function advanceSeries(
  context: RuleContext,
  previousState: SeriesState,
  newTaskId: string,
): SeriesState {
  const { now } = context;
  const series = updateStatus(previousState, now);
  const state = { ...previousState, series };
  if (series.status !== 'running') {
    return refreshDates(context, state);
  }
  return refreshDates(
    context,
    series.currentScheduledAt > now
      ? restoreCurrentTask(context, state)
      : addOccurrence(context, state, newTaskId),
  );
}
