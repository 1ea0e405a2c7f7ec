import {
  getDay,
  getEnrollmentId,
  isMessageRemoved,
  upgradeBillingDocument,
  upgradeEnrollment,
  upgradeGroup,
  upgradeLedgerEntry,
  upgradeNotification,
  upgradeReward,
  upgradeTask,
  type CollectionName,
  type Documents,
  type DocumentsV1,
} from '@tallystar/domain';
import { getDeviceTimeZone } from '../../format/timeZones';
import type { QueryResult } from '../queryCache/queryCacheSlice';
import { listCachedDocuments } from './listCachedDocuments';

type DocumentUpgrades = {
  [Name in CollectionName]?: (document: DocumentsV1[Name]) => Documents[Name];
};

function indexById<Document extends { id: string }>(documents: Document[]): Map<string, Document> {
  return new Map(documents.map(document => [document.id, document]));
}

/**
 * A field that derives from a document that is not cached stays empty until the server answers, so
 * no payment is ever estimated. Until then, days are in the device's zone, as in format 1.
 * A reminder stays on its occurrence, since it could not ring offline without a cached series.
 */
function createDocumentUpgrades(results: QueryResult[]): DocumentUpgrades {
  const groups = indexById(listCachedDocuments(results, 'groups'));
  const tasks = indexById(listCachedDocuments(results, 'tasks'));
  const enrollments = indexById(listCachedDocuments(results, 'enrollments'));
  const rewards = listCachedDocuments(results, 'rewards');
  const recurringTasks = [...tasks.values()].filter(({ recurrence }) => recurrence);
  const tombstones = indexById(listCachedDocuments(results, 'messages').filter(isMessageRemoved));
  const timeZone = getDeviceTimeZone();

  return {
    entitlements: upgradeBillingDocument,
    rewards: upgradeReward,
    messages: message => tombstones.get(message.id) ?? message,
    groups: group =>
      upgradeGroup(group, {
        timeZone,
        hasGroupReward: rewards.some(
          ({ groupId, type }) => groupId === group.id && type === 'group',
        ),
      }),
    tasks: task =>
      upgradeTask(task, {
        recurrence:
          recurringTasks.find(({ seriesId }) => seriesId === task.seriesId)?.recurrence ?? null,
        nextOccurrenceAt: tasks.get(task.nextOccurrenceId ?? '')?.deadline ?? null,
        approvedEnrollments: task.approvedUserIds.flatMap(
          userId => enrollments.get(getEnrollmentId(task.id, userId)) ?? [],
        ),
        timeZone,
      }),
    enrollments: enrollment => {
      const deadline = tasks.get(enrollment.taskId)?.deadline;
      return upgradeEnrollment(enrollment, deadline ? getDay(deadline, timeZone) : null, timeZone);
    },
    ledger: entry => upgradeLedgerEntry(entry, enrollments.get(entry.refId), timeZone),
    // The server's copy has a new id. The rules let a read mark skip a missing notification only
    // if its id has the user's prefix.
    notifications: notification => ({
      ...upgradeNotification(notification, groups.get(notification.groupId)),
      id: `${notification.userId}_${notification.id}`,
    }),
  };
}

function upgradeDocuments<Name extends CollectionName>(
  upgrades: DocumentUpgrades,
  collection: Name,
  documents: QueryResult['documents'],
): QueryResult['documents'] {
  const upgradeDocument = upgrades[collection];
  return upgradeDocument ? (documents as DocumentsV1[Name][]).map(upgradeDocument) : documents;
}

/** `results` with each document in the current format. */
export function upgradeCachedDocuments(results: QueryResult[]): QueryResult[] {
  const upgrades = createDocumentUpgrades(results);
  return results.map(result => ({
    ...result,
    documents: upgradeDocuments(upgrades, result.query.collection, result.documents),
  }));
}
