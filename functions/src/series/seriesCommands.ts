import {
  findPauseSeriesError,
  findSeriesEndedError,
  skipIfSuspended,
  throwIfError,
  transitionCurrentTask,
  transitionEarlierTask,
  type PauseSeriesInput,
  type SeriesInput,
  type SeriesState,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readQuery } from '../database/documents';
import type { TaskUpdate } from '../tasks/saveTaskUpdates';
import { readSeriesState, saveSeries } from './seriesDocuments';
import { ENDED_FIELDS, RUNNING_FIELDS, type StatusFields } from './seriesStatus';

/** Besides the newest occurrence, only those that were moved to a later deadline are open. */
const MAX_SKIPPED_OCCURRENCES = 5;

async function readEarlierOpenTasks(
  { database, transaction, group }: GroupCommandContext,
  series: TaskSeries,
): Promise<Task[]> {
  const openTasks = await readQuery(
    transaction,
    database.tasks
      .where('groupId', '==', group.id)
      .where('seriesId', '==', series.id)
      .where('status', '==', 'open')
      .limit(MAX_SKIPPED_OCCURRENCES),
  );
  return openTasks.filter(({ id }) => id !== series.currentTaskId);
}

async function suspendSeries(
  context: GroupCommandContext,
  storedState: SeriesState,
  statusFields: StatusFields,
): Promise<void> {
  const skipTask = (task: Task): Task => skipIfSuspended(task, statusFields.resumeAt, context.now);

  let series = { ...storedState.series, ...statusFields };
  const earlierUpdates: TaskUpdate[] = [];
  for (const storedTask of await readEarlierOpenTasks(context, series)) {
    const result = transitionEarlierTask(series, storedTask, skipTask);
    series = result.series;
    earlierUpdates.push({ storedTask, task: result.task });
  }

  const state = transitionCurrentTask({ ...storedState, series }, skipTask);
  await saveSeries(context, storedState, state, earlierUpdates);
}

export async function pauseSeries(
  context: GroupCommandContext,
  { seriesId, resumeAt }: PauseSeriesInput,
): Promise<void> {
  const state = await readSeriesState(context, seriesId);
  throwIfError(findPauseSeriesError(state.series, resumeAt, context.now));

  await suspendSeries(context, state, { status: 'paused', pauseReason: 'admin', resumeAt });
}

export async function resumeSeries(
  context: GroupCommandContext,
  { seriesId }: SeriesInput,
): Promise<void> {
  const state = await readSeriesState(context, seriesId);
  throwIfError(findSeriesEndedError(state.series));

  const { limitError } = await saveSeries(context, state, {
    ...state,
    series: { ...state.series, ...RUNNING_FIELDS },
  });
  throwIfError(limitError);
}

export async function endSeries(
  context: GroupCommandContext,
  { seriesId }: SeriesInput,
): Promise<void> {
  const state = await readSeriesState(context, seriesId);
  if (state.series.status !== 'ended') {
    await suspendSeries(context, state, ENDED_FIELDS);
  }
}
