import {
  findPauseSeriesError,
  findSeriesEndedError,
  skipIfSuspended,
  throwIfError,
  transitionCurrentTask,
  type PauseSeriesInput,
  type SeriesInput,
  type SeriesState,
  type Task,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readQuery } from '../database/documents';
import { readSeriesState, saveSeries } from './seriesDocuments';
import { ENDED_FIELDS, RUNNING_FIELDS, type StatusFields } from './seriesStatus';

/** Besides the newest occurrence, only those that were moved to a later deadline are open. */
const MAX_SKIPPED_OCCURRENCES = 5;

async function suspendSeries(
  context: GroupCommandContext,
  state: SeriesState,
  statusFields: StatusFields,
): Promise<void> {
  const { database, transaction, group, now } = context;
  const series = { ...state.series, ...statusFields };
  const skipTask = (task: Task): Task => skipIfSuspended(task, series.resumeAt, now);
  const openTasks = await readQuery(
    transaction,
    database.tasks
      .where('groupId', '==', group.id)
      .where('seriesId', '==', series.id)
      .where('status', '==', 'open')
      .limit(MAX_SKIPPED_OCCURRENCES),
  );
  const earlierUpdates = openTasks
    .filter(({ id }) => id !== series.currentTaskId)
    .map(storedTask => ({ storedTask, task: skipTask(storedTask) }));

  await saveSeries(
    context,
    state,
    transitionCurrentTask({ ...state, series }, skipTask),
    earlierUpdates,
  );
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
