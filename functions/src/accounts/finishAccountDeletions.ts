import type { Dependencies } from '../dependencies';
import type { JobSummary } from '../jobs/processDocuments';
import { runResumableJob } from '../jobs/runResumableJob';
import { eraseAccount } from './eraseAccount';

/** Finishes each `deleteAccount` that was interrupted and not retried. */
export function finishAccountDeletions(
  { database, auth }: Dependencies,
  now: number,
): Promise<JobSummary> {
  const query = database.users.where('isDeleting', '==', true);
  return runResumableJob(database, { name: 'finishAccountDeletions', query }, user =>
    eraseAccount({ database, auth, now }, user.id),
  );
}
