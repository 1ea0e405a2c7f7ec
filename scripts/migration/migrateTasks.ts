import {
  RECURRENCE_FREQUENCIES,
  upgradeTask,
  type Recurrence,
  type Schedule,
  type SeriesState,
  type Task,
  type TaskV1,
} from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../../functions/src/commands/commandContext';
import { readDocuments, readQuery } from '../../functions/src/database/documents';
import { readEnrollments } from '../../functions/src/enrollments/enrollmentDocuments';
import { getNextDeadline } from '../../functions/src/series/deadlines';
import { PLAN_LIMIT_FIELDS, RUNNING_FIELDS } from '../../functions/src/series/seriesStatus';
import { refreshDates } from '../../functions/src/series/upcomingDates';
import { copyTaskContent } from '../../functions/src/tasks/taskFields';
import {
  queryGroupDocuments,
  runMigrationStep,
  type GroupMigrationContext,
  type GroupScope,
} from './runMigrationStep';

/** The newest occurrence of a series, which in format 1 held the series' own fields. */
type RecurringTaskV1 = TaskV1 & { recurrence: Recurrence; seriesStartAt: number; deadline: number };

export function queryRecurringTasks(scope: GroupScope): Query<RecurringTaskV1> {
  const tasks = queryGroupDocuments<RecurringTaskV1>(scope, 'tasks');
  return tasks.where('recurrence.frequency', 'in', RECURRENCE_FREQUENCIES);
}

function isFormat1(task: TaskV1): boolean {
  return 'nextOccurrenceId' in task;
}

function getNextOccurrenceAt(
  { deadline }: TaskV1,
  successorDeadline: number | null,
  schedule: Schedule | undefined,
): number | null {
  if (deadline === null) {
    return null;
  }
  // An edit could move an occurrence past its successor.
  if (successorDeadline !== null && successorDeadline > deadline) {
    return successorDeadline;
  }
  return schedule ? getNextDeadline(schedule, deadline) : null;
}

async function readUpgradedTask(
  context: GroupTransactionContext,
  task: TaskV1,
  schedule: Schedule | undefined,
): Promise<Task> {
  const { database, transaction, group } = context;
  const [[successor], enrollments] = await Promise.all([
    task.nextOccurrenceId === null
      ? []
      : readDocuments(transaction, database.tasks.doc(task.nextOccurrenceId)),
    readEnrollments(context, task.id, task.approvedUserIds),
  ]);
  return upgradeTask(task, {
    recurrence: schedule?.recurrence ?? null,
    nextOccurrenceAt: getNextOccurrenceAt(task, successor?.deadline ?? null, schedule),
    approvedEnrollments: enrollments.filter(enrollment => enrollment !== undefined),
    timeZone: group.timeZone,
  });
}

async function readUpgradedSeries(
  context: GroupTransactionContext,
  task: RecurringTaskV1,
): Promise<SeriesState> {
  const { database, transaction } = context;
  const schedule = { recurrence: task.recurrence, startAt: task.seriesStartAt };
  const [currentTask, [firstTask = currentTask], [previousTask]] = await Promise.all([
    readUpgradedTask(context, task, schedule),
    readDocuments(transaction, database.tasks.doc(task.seriesId)),
    readQuery(transaction, database.tasks.where('nextOccurrenceId', '==', task.id)),
  ]);
  const { series } = refreshDates(context, {
    currentTask,
    series: {
      ...copyTaskContent(currentTask),
      ...schedule,
      ...(task.isSeriesPaused ? PLAN_LIMIT_FIELDS : RUNNING_FIELDS),
      id: task.seriesId,
      groupId: task.groupId,
      currentTaskId: task.id,
      currentScheduledAt: task.deadline,
      previousScheduledAt: previousTask?.deadline ?? null,
      rotationIndex: 0,
      turnUserId: null,
      upcomingDates: [],
      nextRunAt: null,
      createdBy: firstTask.createdBy,
      createdAt: firstTask.createdAt,
    },
  });
  // The job creates the next occurrence from `task.deadline` on, also when that has already passed.
  const nextRunAt = task.isSeriesPaused ? null : task.deadline;
  return { series: { ...series, nextRunAt }, currentTask };
}

/** Creates each running or paused series, and upgrades its newest occurrence. */
export function migrateSeries(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep<GroupMigrationContext, RecurringTaskV1>(migration, {
    query: queryRecurringTasks(migration),
    isFormat1,
    async upgrade(context, tasks) {
      const { database, transaction } = context;
      const states = await Promise.all(tasks.map(task => readUpgradedSeries(context, task)));
      for (const { series, currentTask } of states) {
        transaction.create(database.taskSeries.doc(series.id), series);
        transaction.set(database.tasks.doc(currentTask.id), currentTask);
      }
    },
  });
}

/** Upgrades the tasks that `migrateSeries` leaves, and must follow it. */
export function migrateTasks(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep(migration, {
    query: queryGroupDocuments<TaskV1>(migration, 'tasks'),
    isFormat1: task => isFormat1(task) && task.recurrence === null,
    async upgrade(context, tasks) {
      const { database, transaction } = context;
      const seriesList = await readDocuments(
        transaction,
        ...tasks.map(({ seriesId }) => database.taskSeries.doc(seriesId)),
      );
      const upgradedTasks = await Promise.all(
        tasks.map((task, index) => readUpgradedTask(context, task, seriesList[index])),
      );
      upgradedTasks.forEach(task => transaction.set(database.tasks.doc(task.id), task));
    },
  });
}
