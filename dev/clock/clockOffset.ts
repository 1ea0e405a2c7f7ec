import { DAY_MS } from '@tallystar/domain';
import type { Database } from '../../functions/src/database/database';
import { CLOCK_COLLECTION } from '../emulatorConfig';
import { runRoutineJobs } from './runRoutineJobs';

const CLOCK_PATH = `${CLOCK_COLLECTION}/offset`;

/** How far the simulated time is ahead of the real time. It is saved and reset with the data. */
export async function readClockOffset({ firestore }: Database): Promise<number> {
  return (await firestore.doc(CLOCK_PATH).get()).get('offsetMs') ?? 0;
}

export async function advanceClockByDay(database: Database): Promise<void> {
  const previousOffsetMs = await readClockOffset(database);
  // A date that passes before its occurrence exists never gets one.
  await runRoutineJobs(database, Date.now() + previousOffsetMs);

  const offsetMs = previousOffsetMs + DAY_MS;
  await database.firestore.doc(CLOCK_PATH).set({ offsetMs });
  await runRoutineJobs(database, Date.now() + offsetMs);
}
