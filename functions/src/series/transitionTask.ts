import {
  getTurnIndex,
  transitionCurrentTask,
  type Task,
  type TaskTransition,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readGroupDocument } from '../groups/readGroupDocument';
import { saveTaskUpdates } from '../tasks/saveTaskUpdates';
import { saveSeries } from './seriesDocuments';

/**
 * Saves and returns the result of `transition`. For the newest occurrence of a series, it also
 * updates the series. It reads and then writes.
 */
export async function transitionTask(
  context: GroupTransactionContext,
  storedTask: Task,
  transition: TaskTransition,
): Promise<Task> {
  const series =
    storedTask.recurrence &&
    (await readGroupDocument(context, context.database.taskSeries.doc(storedTask.seriesId)));
  if (series?.currentTaskId !== storedTask.id) {
    const task = transition(storedTask, getTurnIndex(storedTask));
    await saveTaskUpdates(context, [{ storedTask, task }]);
    return task;
  }

  const storedState = { series, currentTask: storedTask };
  const state = transitionCurrentTask(storedState, transition);
  await saveSeries(context, storedState, state);
  return state.currentTask;
}
