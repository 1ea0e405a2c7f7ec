import {
  isTask,
  TARGET_COLLECTIONS,
  type CollectionName,
  type Documents,
  type ReminderTarget,
  type TargetDocument,
  type TargetState,
  type Task,
} from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { getTargetQuery } from '../../queries/reminderQueries';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../queries/taskQueries';
import type { DocumentQuery, QueryDefinition } from '../../services/database/DocumentQuery';
import { selectMyMemberships } from '../groups/membershipSelectors';
import { applyOverlayCommands, selectOverlayCommands } from '../outbox/enrollmentOverlay';
import { selectCachedDocument, selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';

export interface TargetSnapshot extends Omit<TargetState, 'document'> {
  /** Undefined until it has loaded. Null when it is deleted or the user has left its group. */
  document: TargetDocument | null | undefined;
  groupName: string | undefined;
  /** Whether the server has confirmed `document` and `occurrences` in this session. */
  isLive: boolean;
}

export const EMPTY_SNAPSHOT: TargetSnapshot = {
  document: undefined,
  occurrences: [],
  absences: [],
  groupName: undefined,
  isLive: false,
};

export function hasDocument<Snapshot extends TargetSnapshot>(
  snapshot: Snapshot,
): snapshot is Snapshot & TargetState {
  return !!snapshot.document;
}

/** Empty while `query` has no cached result. */
export function selectDocuments<Name extends CollectionName>(
  state: RootState,
  query: QueryDefinition<Name>,
): Documents[Name][] {
  return selectQueryDocuments<Name>(state, getQueryKey(query)) ?? [];
}

export function selectIsQueryLive(state: RootState, query: QueryDefinition): boolean {
  return state.queryCache.listenerStates[getQueryKey(query)] === 'live';
}

export function selectGroupIds(state: RootState): string[] {
  return selectMyMemberships(state).map(({ groupId }) => groupId);
}

/** The lists that hold all of a user's pending work in a group. Today listens to the same ones. */
export function listWorkQueries(
  groupId: string,
  userId: string,
): [DocumentQuery<'tasks'>, DocumentQuery<'taskSeries'>] {
  return [buildCurrentTasksQuery(groupId, userId), buildActiveSeriesQuery(groupId)];
}

/** The one of `listWorkQueries` whose result has `target`. */
export function selectListingQuery(
  state: RootState,
  { groupId, targetType, targetId }: ReminderTarget,
): QueryDefinition | undefined {
  return listWorkQueries(groupId, selectUserId(state)).find(
    query =>
      query.collection === TARGET_COLLECTIONS[targetType] &&
      selectDocuments(state, query).some(({ id }) => id === targetId),
  );
}

export function selectTargetSnapshot(state: RootState, target: ReminderTarget): TargetSnapshot {
  const { groupId, targetType, targetId } = target;
  const userId = selectUserId(state);
  const areMembershipsLive = selectIsQueryLive(state, buildMyMembershipsQuery(userId));
  if (areMembershipsLive && !selectGroupIds(state).includes(groupId)) {
    return { ...EMPTY_SNAPSHOT, document: null, isLive: true };
  }

  const group = selectCachedDocument(state, 'groups', groupId);
  const snapshot = {
    document: selectCachedDocument(state, TARGET_COLLECTIONS[targetType], targetId),
    occurrences: [],
    absences: group?.absences ?? [],
    groupName: group?.name,
    isLive: selectIsQueryLive(state, selectListingQuery(state, target) ?? getTargetQuery(target)),
  };
  if (targetType !== 'taskSeries') {
    return snapshot;
  }
  const tasksQuery = buildCurrentTasksQuery(groupId, userId);
  return {
    ...snapshot,
    occurrences: selectDocuments(state, tasksQuery).filter(({ seriesId }) => seriesId === targetId),
    isLive: snapshot.isLive && selectIsQueryLive(state, tasksQuery),
  };
}

/** With the user's unconfirmed enrollment commands, so that work finished offline does not remind. */
export function selectOptimisticSnapshot(state: RootState, target: ReminderTarget): TargetSnapshot {
  const { document, occurrences, ...snapshot } = selectTargetSnapshot(state, target);
  const applyOverlay = (task: Task): Task =>
    applyOverlayCommands(task, selectUserId(state), selectOverlayCommands(state));
  return {
    ...snapshot,
    document: document && isTask(document) ? applyOverlay(document) : document,
    occurrences: occurrences.map(applyOverlay),
  };
}
