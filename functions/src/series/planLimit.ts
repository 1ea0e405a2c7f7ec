import {
  findOpenTaskLimitError,
  getPlanLimits,
  hasDeadlinePassed,
  type DomainError,
  type SeriesState,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readDocuments, readQuery, readReferences } from '../database/documents';
import { countLimitedOpenTasks, queryOverdueTasks } from '../tasks/taskDocuments';

/** An overdue task does not count, so the order of the jobs does not matter. */
function countsTowardLimit(task: Task | undefined, now: number): boolean {
  return task?.status === 'open' && !hasDeadlinePassed(task, now);
}

async function countUsedSlots(context: GroupTransactionContext): Promise<number> {
  const { database, transaction, group, now } = context;
  const [openTaskCount, overdueSnapshot] = await Promise.all([
    countLimitedOpenTasks(context),
    transaction.get(queryOverdueTasks(database, now).where('groupId', '==', group.id).count()),
  ]);
  return openTaskCount - overdueSnapshot.data().count;
}

/** The running series that have no open occurrence, each of which needs a slot for its next one. */
async function countReservedSlots({
  database,
  transaction,
  group,
  now,
}: GroupTransactionContext): Promise<number> {
  const runningSeries = await readQuery(
    transaction,
    database.taskSeries
      .where('groupId', '==', group.id)
      .where('status', '==', 'running')
      .limit(getPlanLimits(group, now).maxOpenTasks),
  );
  const currentTasks = await readDocuments(
    transaction,
    ...runningSeries.map(({ currentTaskId }) => database.tasks.doc(currentTaskId)),
  );
  return currentTasks.filter(task => !countsTowardLimit(task, now)).length;
}

/** Why the plan has no room for a series to change from `storedState` to `state`. */
export async function findSeriesLimitError(
  context: GroupTransactionContext,
  storedState: SeriesState,
  state: SeriesState,
): Promise<DomainError | null> {
  const { group, now } = context;
  const isResuming = storedState.series.status === 'paused';
  const hasSlot =
    state.currentTask.id === storedState.currentTask.id &&
    storedState.currentTask.status === 'open';
  const needsSlot =
    state.series.status === 'running' && (isResuming || state.currentTask.status === 'open');
  if (hasSlot || !needsSlot || getPlanLimits(group, now).maxOpenTasks === Infinity) {
    return null;
  }
  const [usedCount, reservedCount] = await Promise.all([
    countUsedSlots(context),
    isResuming ? countReservedSlots(context) : 0,
  ]);
  return findOpenTaskLimitError(group, usedCount + reservedCount, now);
}

/** Whether `series` is the group's first to pause at the plan's limit, or its last to stop. */
export async function changesGroupLimitState(
  { database, transaction, group }: GroupTransactionContext,
  storedSeries: TaskSeries,
  series: TaskSeries,
): Promise<boolean> {
  if ((storedSeries.pauseReason === 'planLimit') === (series.pauseReason === 'planLimit')) {
    return false;
  }
  const pausedReferences = await readReferences(
    transaction,
    database.taskSeries
      .where('groupId', '==', group.id)
      .where('pauseReason', '==', 'planLimit')
      .limit(2),
  );
  return pausedReferences.every(({ id }) => id === series.id);
}
