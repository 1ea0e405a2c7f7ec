import {
  upgradeGroup,
  upgradeReward,
  type Group,
  type GroupV1,
  type RewardV1,
} from '@tallystar/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { iteratePages } from '../../functions/src/database/iteratePages';
import { eraseDeletedAccountMessages, writeReadMarks } from './migrateChat';
import { migrateEnrollments, migrateLedger } from './migrateHistory';
import { migrateNotifications } from './migrateNotifications';
import { migrateReminders } from './migrateReminders';
import { migrateSeries, migrateTasks, queryRecurringTasks } from './migrateTasks';
import {
  queryGroupDocuments,
  runMigrationStep,
  type GroupMigrationContext,
  type GroupScope,
  type MigrationContext,
} from './runMigrationStep';

function isUpgraded(group: Group | GroupV1): group is Group {
  return 'absences' in group;
}

/** The zone of the series that was created last, or null for a group without a series. */
async function readNewestSeriesZone(scope: GroupScope): Promise<string | null> {
  let newestSeries: { timeZone: string; createdAt: number } | undefined;
  for await (const page of iteratePages(queryRecurringTasks(scope))) {
    for (const task of page.map(snapshot => snapshot.data())) {
      const firstTask = (await scope.database.tasks.doc(task.seriesId).get()).data() ?? task;
      if (firstTask.createdAt > (newestSeries?.createdAt ?? 0)) {
        newestSeries = { timeZone: task.recurrence.timeZone, createdAt: firstTask.createdAt };
      }
    }
  }
  return newestSeries?.timeZone ?? null;
}

async function migrateGroupDocument(
  context: MigrationContext,
  storedGroup: GroupV1,
): Promise<Group> {
  const { database, isDryRun } = context;
  const scope = { database, group: storedGroup };
  const [timeZone, groupRewards] = await Promise.all([
    readNewestSeriesZone(scope),
    queryGroupDocuments(scope, 'rewards').where('type', '==', 'group').limit(1).get(),
  ]);
  const sources = { timeZone, hasGroupReward: !groupRewards.empty };
  const group = upgradeGroup(storedGroup, sources);

  // No document shows whether this has finished, so it precedes the group's own upgrade.
  if (!isDryRun) {
    await eraseDeletedAccountMessages({ ...context, group });
  }
  await runMigrationStep(context, {
    query: database.groups.where(FieldPath.documentId(), '==', group.id),
    isFormat1: document => !isUpgraded(document),
    async upgrade({ transaction }, [document]) {
      if (document) {
        await writeReadMarks({ ...context, transaction, group });
        transaction.set(database.groups.doc(document.id), upgradeGroup(document, sources));
      }
    },
  });
  return group;
}

function migrateRewards(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep(migration, {
    query: queryGroupDocuments<RewardV1>(migration, 'rewards'),
    isFormat1: reward => !('eligibleUserIds' in reward),
    upgrade({ database, transaction }, rewards) {
      for (const reward of rewards) {
        transaction.set(database.rewards.doc(reward.id), upgradeReward(reward));
      }
    },
  });
}

/** The group's own document is first, so that a resumed run computes days in the same zone. */
export async function migrateGroup(
  context: MigrationContext,
  storedGroup: Group | GroupV1,
): Promise<void> {
  const group = isUpgraded(storedGroup)
    ? storedGroup
    : await migrateGroupDocument(context, storedGroup);
  const groupContext = { ...context, group };
  await migrateSeries(groupContext);
  await migrateTasks(groupContext);
  await migrateEnrollments(groupContext);
  await migrateLedger(groupContext);
  await migrateRewards(groupContext);
  await migrateReminders(groupContext);
  await migrateNotifications(groupContext);
}
