import {
  FIRST_ROTATION_INDEX,
  listAddedEnrolleeIds,
  reassignCurrentTurn,
  transitionCurrentTask,
  transitionEarlierTask,
  type Task,
  type TaskSeries,
  type TaskTransition,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readReferences } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { saveTaskUpdates } from '../tasks/saveTaskUpdates';
import { readTask } from '../tasks/taskDocuments';
import { saveSeries } from './seriesDocuments';

interface TransitionOptions {
  /** Set where an admin skips or reopens a date, which can change whose turn the newest one is. */
  reassignsCurrentTurn?: boolean;
}

async function hasProgress(
  { database, transaction }: GroupTransactionContext,
  taskId: string,
): Promise<boolean> {
  const query = database.progress.where('taskId', '==', taskId).limit(1);
  return (await readReferences(transaction, query)).length > 0;
}

async function transitionEarlierOccurrence(
  context: GroupTransactionContext,
  storedSeries: TaskSeries,
  storedTask: Task,
  transition: TaskTransition,
  { reassignsCurrentTurn }: TransitionOptions,
): Promise<Task> {
  const { series, task } = transitionEarlierTask(storedSeries, storedTask, transition);
  const updates = [{ storedTask, task }];
  if (series === storedSeries) {
    await saveTaskUpdates(context, updates);
    return task;
  }

  const currentTask = await readTask(context, series.currentTaskId);
  const state =
    reassignsCurrentTurn && !(await hasProgress(context, currentTask.id))
      ? reassignCurrentTurn(context, { series, currentTask }, storedSeries, task)
      : { series, currentTask };
  await saveSeries(context, { series: storedSeries, currentTask }, state, updates);
  notifyAboutTask(context, currentTask, listAddedEnrolleeIds(currentTask, state.currentTask), {
    type: 'turnAssigned',
    actorId: null,
  });
  return task;
}

/**
 * Saves and returns the result of `transition`. For an occurrence, it also updates the series. It
 * reads and then writes.
 */
export async function transitionTask(
  context: GroupTransactionContext,
  storedTask: Task,
  transition: TaskTransition,
  options: TransitionOptions = {},
): Promise<Task> {
  if (!storedTask.recurrence) {
    const task = transition(storedTask, FIRST_ROTATION_INDEX);
    await saveTaskUpdates(context, [{ storedTask, task }]);
    return task;
  }

  const series = await readGroupDocument(
    context,
    context.database.taskSeries.doc(storedTask.seriesId),
  );
  if (series.currentTaskId !== storedTask.id) {
    return transitionEarlierOccurrence(context, series, storedTask, transition, options);
  }

  const storedState = { series, currentTask: storedTask };
  const state = transitionCurrentTask(storedState, transition);
  await saveSeries(context, storedState, state);
  return state.currentTask;
}
