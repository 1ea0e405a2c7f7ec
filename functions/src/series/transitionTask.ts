import {
  FIRST_ROTATION_INDEX,
  transitionCurrentTask,
  transitionEarlierTask,
  type Task,
  type TaskSeries,
  type TaskTransition,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readGroupDocument } from '../groups/readGroupDocument';
import { saveTaskUpdates } from '../tasks/saveTaskUpdates';
import { readTask } from '../tasks/taskDocuments';
import { saveSeries } from './seriesDocuments';

async function transitionEarlierOccurrence(
  context: GroupTransactionContext,
  storedSeries: TaskSeries,
  storedTask: Task,
  transition: TaskTransition,
): Promise<Task> {
  const { series, task } = transitionEarlierTask(storedSeries, storedTask, transition);
  const updates = [{ storedTask, task }];
  if (series === storedSeries) {
    await saveTaskUpdates(context, updates);
  } else {
    const currentTask = await readTask(context, series.currentTaskId);
    await saveSeries(
      context,
      { series: storedSeries, currentTask },
      { series, currentTask },
      updates,
    );
  }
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
    return transitionEarlierOccurrence(context, series, storedTask, transition);
  }

  const storedState = { series, currentTask: storedTask };
  const state = transitionCurrentTask(storedState, transition);
  await saveSeries(context, storedState, state);
  return state.currentTask;
}
