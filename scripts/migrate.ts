import { setTimeout } from 'node:timers/promises';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createDatabase, type Database } from '../functions/src/database/database';
import { parseArguments } from './migration/parseArguments';
import { runMigration } from './migration/runMigration';

const CONNECTION_TIMEOUT_MS = 20_000;

/** The SDK retries an unreachable server for minutes, without any output. */
async function assertReachable(database: Database, target: string): Promise<void> {
  const snapshot = await Promise.race([
    database.groups.limit(1).get(),
    setTimeout(CONNECTION_TIMEOUT_MS, null, { ref: false }),
  ]);
  if (!snapshot) {
    throw new Error(`No response from ${target} within timeoutMs=${CONNECTION_TIMEOUT_MS}`);
  }
}

async function main(): Promise<void> {
  const { projectId, isDryRun } = parseArguments(process.argv.slice(2), process.env);
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulatorHost) {
    // The emulator needs no credentials, so the SDK must not search for any.
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  const target = emulatorHost ? `the emulator at ${emulatorHost}` : 'Cloud Firestore';
  console.log(`${isDryRun ? 'Dry run of' : 'Migrating'} project=${projectId} on ${target}`);

  const database = createDatabase(getFirestore(initializeApp({ projectId })));
  await assertReachable(database, target);
  await runMigration(database, { isDryRun });
  await database.firestore.terminate();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
