import {
  buildMyEnrollmentsQuery,
  buildMyProgressQuery,
  buildPendingSubmissionsQuery,
} from '../../queries/enrollmentQueries';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import { buildActiveGroupRewardsQuery } from '../../queries/rewardQueries';
import {
  buildCurrentTasksQuery,
  buildMySubmittedTasksQuery,
  buildSubmittedTasksQuery,
} from '../../queries/taskQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { getQueryKey, type QueryResult } from '../queryCache/queryCacheSlice';
import { truncateResult } from '../queryCache/truncateResult';
import { applyQuery } from './applyQuery';
import { listCachedDocuments } from './listCachedDocuments';
import { mergeRecentMessages } from './recentMessages';
import { upgradeCachedDocuments } from './upgradeCachedDocuments';

/** Format 1 cut a result to just under 500,000 bytes, and did not mark it. */
const MIN_TRUNCATED_BYTES_V1 = 490_000;

function markIfTruncated(result: QueryResult): QueryResult {
  return truncateResult(result).byteCount > MIN_TRUNCATED_BYTES_V1
    ? { ...result, isPartial: true }
    : result;
}

/** The collection, the filtered fields and the order, which tell format 1's queries apart. */
function getQuerySignature({
  collection,
  where = [],
  whereAny = [],
  orderBy,
}: QueryDefinition): string {
  const fieldNames = [...where, ...whereAny].map(([fieldName]) => fieldName);
  return `${collection}(${fieldNames.join(', ')})${orderBy ? ` by ${orderBy}` : ''}`;
}

/** The tasks of the group in which the user has progress or can add some. */
function listProgressTaskIds(results: QueryResult[], groupId: string, userId: string): string[] {
  const groupResults = results.filter(({ query }) => query.groupId === groupId);
  const tasks = listCachedDocuments(groupResults, 'tasks').filter(
    task =>
      task.status === 'open' ||
      [...task.enrolledUserIds, ...task.submittedUserIds].includes(userId),
  );
  const progress = listCachedDocuments(groupResults, 'progress');
  return [...new Set([...tasks.map(({ id }) => id), ...progress.map(({ taskId }) => taskId)])];
}

/** The current queries that the result of the format 1 `query` answers. */
function listCurrentQueries(
  query: QueryDefinition,
  userId: string,
  results: QueryResult[],
): QueryDefinition[] {
  const groupId = query.groupId ?? '';
  switch (getQuerySignature(query)) {
    case 'tasks(status, hasSubmissions, enrolledUserIds)':
      return [
        buildCurrentTasksQuery(groupId, userId),
        buildSubmittedTasksQuery(groupId),
        buildMySubmittedTasksQuery(groupId, userId),
      ];
    case 'enrollments(state)':
      return [buildPendingSubmissionsQuery(groupId)];
    case 'enrollments(userId, state)':
      return [buildMyEnrollmentsQuery(groupId, userId)];
    case 'progress(userId)':
      return listProgressTaskIds(results, groupId, userId).map(taskId =>
        buildMyProgressQuery(groupId, userId, taskId),
      );
    case 'rewards(endedAt)':
      return [query, buildActiveGroupRewardsQuery(groupId)];
    case 'notifications(userId, read) by createdAt':
      return [buildUnreadNotificationsQuery(userId)];
    case 'entitlements(userId)':
      return [{ collection: 'entitlements', groupId: null, documentId: userId }];
    case 'tasks(seriesId, nextOccurrenceId)':
    case 'ledger(reason, at)':
    case 'messages() by sentAt':
    case 'messages() by removedAt':
      return [];
    default:
      return [query];
  }
}

/** Format 1 cached the user's own tasks for every group, and the current ones once it was opened. */
function buildPartialTaskResults(results: QueryResult[], userId: string): QueryResult[] {
  return results
    .filter(({ query }) => getQuerySignature(query) === 'tasks(enrolledUserIds)')
    .map(result => {
      const query = buildCurrentTasksQuery(result.query.groupId ?? '', userId);
      return { ...result, id: getQueryKey(query), query, isPartial: true };
    })
    .filter(({ id }) => !results.some(result => result.id === id));
}

/** Upgrades all of one user's cached results from format 1. A result that is left out is dropped. */
export function upgradeQueryResults(resultsV1: QueryResult[], userId: string): QueryResult[] {
  const sourceResults = mergeRecentMessages(upgradeCachedDocuments(resultsV1.map(markIfTruncated)));
  const results = sourceResults.flatMap(result =>
    listCurrentQueries(result.query, userId, resultsV1).map(query => ({
      ...result,
      id: getQueryKey(query),
      query,
      documents: query === result.query ? result.documents : applyQuery(query, result.documents),
    })),
  );
  return [...results, ...buildPartialTaskResults(results, userId)].map(
    result => truncateResult(result).record,
  );
}
