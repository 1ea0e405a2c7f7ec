import { isDeepStrictEqual } from 'node:util';
import {
  closeIfOverdue,
  type DomainError,
  type SeriesState,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { notifyGroupEvent } from '../groups/notifyGroupEvent';
import { readGroupDocument } from '../groups/readGroupDocument';
import { clearNotifications } from '../notifications/clearNotifications';
import { saveTaskUpdates, type TaskUpdate } from '../tasks/saveTaskUpdates';
import { readTask } from '../tasks/taskDocuments';
import { advanceSeries } from './advanceSeries';
import { changesGroupLimitState, findSeriesLimitError } from './planLimit';
import { PLAN_LIMIT_FIELDS } from './seriesStatus';
import { refreshDates } from './upcomingDates';

export async function readSeriesState(
  context: GroupTransactionContext,
  seriesId: string,
): Promise<SeriesState> {
  const series = await readGroupDocument(context, context.database.taskSeries.doc(seriesId));
  return { series, currentTask: await readTask(context, series.currentTaskId) };
}

function updateLimitNotification(
  context: GroupTransactionContext,
  { pauseReason }: TaskSeries,
): void {
  const { id, adminIds } = context.group;
  if (pauseReason === 'planLimit') {
    notifyGroupEvent(context, adminIds, { type: 'seriesPaused', actorId: null });
  } else {
    clearNotifications(context, adminIds, { type: 'seriesPaused', subjectId: id });
  }
}

/** The next occurrence precedes `task.nextOccurrenceAt` if a pause or an absence was shortened. */
function limitNextOccurrenceAt(task: Task, { currentScheduledAt }: TaskSeries): Task {
  const isDueEarlier = task.deadline !== null && task.deadline < currentScheduledAt;
  const nextOccurrenceAt = Math.min(task.nextOccurrenceAt ?? Infinity, currentScheduledAt);
  return isDueEarlier ? { ...task, nextOccurrenceAt } : task;
}

/**
 * The only code that changes a stored series. It advances `editedState` to the current time and
 * writes it together with `earlierUpdates`, which change earlier occurrences. Where the plan has no
 * room, it pauses the series instead and returns the cause. It reads and then writes.
 */
export async function saveSeries(
  context: GroupTransactionContext,
  storedState: SeriesState,
  editedState: SeriesState,
  earlierUpdates: TaskUpdate[] = [],
): Promise<{ limitError: DomainError | null }> {
  const { database, transaction, now } = context;
  const newTaskId = database.tasks.doc().id;
  const advancedState = advanceSeries(context, editedState, newTaskId);
  const limitError = await findSeriesLimitError(context, storedState, advancedState);
  const { series, currentTask } = limitError
    ? refreshDates(context, {
        ...editedState,
        series: { ...editedState.series, ...PLAN_LIMIT_FIELDS },
      })
    : advancedState;
  const hasLimitStateChanged = await changesGroupLimitState(context, storedState.series, series);

  const isNewTask = currentTask.id === newTaskId;
  const editedTask = isNewTask
    ? limitNextOccurrenceAt(editedState.currentTask, series)
    : currentTask;
  await saveTaskUpdates(context, [
    ...earlierUpdates,
    { storedTask: storedState.currentTask, task: closeIfOverdue(editedTask, now) },
    ...(isNewTask ? [{ storedTask: null, task: currentTask }] : []),
  ]);
  if (!isDeepStrictEqual(series, storedState.series)) {
    transaction.set(database.taskSeries.doc(series.id), { ...series, updatedAt: Date.now() });
  }
  if (hasLimitStateChanged) {
    updateLimitNotification(context, series);
  }
  return { limitError };
}
