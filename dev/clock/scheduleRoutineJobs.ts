import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@tallystar/domain';
import type { Database } from '../../functions/src/database/database';
import { readClockOffset } from './clockOffset';
import { runRoutineJobs } from './runRoutineJobs';

/** Stands in for Cloud Scheduler until the process exits. */
export async function scheduleRoutineJobs(database: Database): Promise<never> {
  for (;;) {
    await runRoutineJobs(database, Date.now() + (await readClockOffset(database)));
    await setTimeout(15 * MINUTE_MS);
  }
}
