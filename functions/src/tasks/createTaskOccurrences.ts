import { MINUTE_MS, type TaskSeries } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { resumeAvailabilityChanges } from '../availability/applyAvailabilityChanges';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { sumSummaries, type JobSummary } from '../jobs/processDocuments';
import { runTransactionalJob } from '../jobs/runTransactionalJob';
import { saveSeries } from '../series/seriesDocuments';
import { readTask } from './taskDocuments';

// The three steps of a run end before the next run starts, 15 minutes later.
const AVAILABILITY_TIME_LIMIT_MS = MINUTE_MS;
const DUE_SERIES_TIME_LIMIT_MS = 11 * MINUTE_MS;
const PAUSED_SERIES_TIME_LIMIT_MS = 2 * MINUTE_MS;

async function processSeries(context: GroupTransactionContext, series: TaskSeries): Promise<void> {
  const state = { series, currentTask: await readTask(context, series.currentTaskId) };
  await saveSeries(context, state, state);
}

export async function createTaskOccurrences(database: Database, now: number): Promise<JobSummary> {
  const availabilitySummary = await resumeAvailabilityChanges(
    { database, now },
    AVAILABILITY_TIME_LIMIT_MS,
  );
  const dueSummary = await runTransactionalJob(
    { database, now },
    database.taskSeries,
    {
      name: 'advanceDueSeries',
      query: database.taskSeries.where('nextRunAt', '<=', Timestamp.fromMillis(now)),
      orderField: 'nextRunAt',
      timeLimitMs: DUE_SERIES_TIME_LIMIT_MS,
    },
    processSeries,
  );
  const pausedSummary = await runTransactionalJob(
    { database, now },
    database.taskSeries,
    {
      name: 'resumePausedSeries',
      query: database.taskSeries.where('pauseReason', '==', 'planLimit'),
      timeLimitMs: PAUSED_SERIES_TIME_LIMIT_MS,
    },
    processSeries,
  );
  return sumSummaries(availabilitySummary, dueSummary, pausedSummary);
}
