import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Database } from '../../functions/src/database/database';
import { iteratePages } from '../../functions/src/database/iteratePages';
import { migrateAccounts } from './migrateAccounts';
import { migrateGroup } from './migrateGroup';
import type { MigrationContext } from './runMigrationStep';

const GROUP_CONCURRENCY = 16;

/** Exists only after an interrupted run. Every group up to its `lastGroupId` is upgraded. */
const CHECKPOINT_PATH = 'jobCursors/migrateFirestore';

interface MigrationOptions {
  now: number;
  isDryRun?: boolean;
  onProgress?(finishedGroupCount: number, groupCount: number): void;
}

export interface MigrationSummary extends Pick<MigrationContext, 'upgradedCounts'> {
  failures: { groupId: string; error: unknown }[];
}

async function migrateGroups(
  context: MigrationContext,
  onProgress: MigrationOptions['onProgress'],
): Promise<MigrationSummary['failures']> {
  const { database, isDryRun } = context;
  const checkpoint = database.firestore.doc(CHECKPOINT_PATH);
  const lastGroupId: string | undefined = (await checkpoint.get()).get('lastGroupId');
  const allGroups = database.groups.orderBy(FieldPath.documentId());
  const remainingGroups = lastGroupId ? allGroups.startAfter(lastGroupId) : allGroups;
  const groupCount = (await remainingGroups.count().get()).data().count;

  const failures: MigrationSummary['failures'] = [];
  let finishedGroupCount = 0;
  for await (const page of iteratePages(remainingGroups)) {
    await pMap(
      page,
      async group => {
        try {
          await migrateGroup(context, group.data());
        } catch (error) {
          failures.push({ groupId: group.id, error });
        }
        finishedGroupCount += 1;
        onProgress?.(finishedGroupCount, groupCount);
      },
      { concurrency: GROUP_CONCURRENCY },
    );
    if (!isDryRun && failures.length === 0) {
      await checkpoint.set({ lastGroupId: page.at(-1)?.id });
    }
  }
  if (!isDryRun) {
    await checkpoint.delete();
  }
  return failures;
}

/**
 * Upgrades every format 1 document and changes no other, so it can be repeated at any time. A group
 * that fails does not stop the others. Version 1's commands and jobs must not be running.
 */
export async function migrateFirestore(
  database: Database,
  { now, isDryRun = false, onProgress }: MigrationOptions,
): Promise<MigrationSummary> {
  const context: MigrationContext = { database, now, isDryRun, upgradedCounts: {} };
  const failures = await migrateGroups(context, onProgress);
  await migrateAccounts(context);
  return { upgradedCounts: context.upgradedCounts, failures };
}
