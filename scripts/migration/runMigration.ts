import type { Database } from '../../functions/src/database/database';
import { migrateFirestore } from './migrateFirestore';

const MAX_PROGRESS_LINES = 100;

function printProgress(finishedGroupCount: number, groupCount: number): void {
  const interval = Math.ceil(groupCount / MAX_PROGRESS_LINES);
  if (finishedGroupCount % interval === 0 || finishedGroupCount === groupCount) {
    console.log(`Processed ${finishedGroupCount} of ${groupCount} groups`);
  }
}

/** Runs the migration with its progress and result on the console. It rejects if a group fails. */
export async function runMigration(database: Database, { isDryRun = false } = {}): Promise<void> {
  const { upgradedCounts, failures } = await migrateFirestore(database, {
    now: Date.now(),
    isDryRun,
    onProgress: printProgress,
  });

  const counts = Object.entries(upgradedCounts).map(([name, count]) => `${name}=${count}`);
  if (counts.length > 0) {
    console.log(`${isDryRun ? 'Would upgrade' : 'Upgraded'} ${counts.sort().join(' ')}`);
  } else if (failures.length === 0) {
    console.log('No document is in format 1');
  }

  failures.forEach(({ groupId, error }) => console.error(`Failed on groupId=${groupId}:`, error));
  if (failures.length > 0) {
    throw new Error(
      `The migration is incomplete, with failedGroupCount=${failures.length}. Run it again.`,
    );
  }
}
