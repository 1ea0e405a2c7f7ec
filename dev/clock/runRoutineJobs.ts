import type { Database } from '../../functions/src/database/database';
import { markMissedEnrollments } from '../../functions/src/enrollments/markMissedEnrollments';
import { expireRewards } from '../../functions/src/rewards/expireRewards';
import { carryOverStreaks } from '../../functions/src/statistics/carryOverStreaks';
import { closeOverdueTasks } from '../../functions/src/tasks/closeOverdueTasks';
import { createTaskOccurrences } from '../../functions/src/tasks/createTaskOccurrences';

/** Runs the jobs that act on deadlines and expiry dates. The emulator runs no schedules. */
export async function runRoutineJobs(database: Database, now: number): Promise<void> {
  await closeOverdueTasks(database, now);
  await createTaskOccurrences(database, now);
  await markMissedEnrollments(database, now);
  await carryOverStreaks(database, now);
  await expireRewards(database, now);
}
