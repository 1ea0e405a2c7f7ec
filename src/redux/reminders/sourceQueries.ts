import { getTargetStatus, isTargetObsolete, type ReminderTarget } from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { buildMyRemindersQuery, getTargetQuery } from '../../queries/reminderQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { selectIsResultPartial, selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectCalendarLink, selectCalendarLinks } from './calendarLinksSlice';
import { selectMyReminders } from './reminderSelectors';
import {
  listWorkQueries,
  selectGroupIds,
  selectListingQuery,
  selectTargetSnapshot,
} from './targetSelectors';

export function listAccountQueries(userId: string): QueryDefinition[] {
  return [
    { collection: 'users', groupId: null, documentId: userId },
    buildMyMembershipsQuery(userId),
  ];
}

export function getGroupQuery(groupId: string): QueryDefinition {
  return { collection: 'groups', groupId, documentId: groupId };
}

/**
 * A finished task needs no listener, since it returns to its group's list when it reopens. It needs
 * one only while a future event or an obsolete reminder waits for the server to confirm its state.
 */
function selectNeedsOwnQuery(state: RootState, target: ReminderTarget, now: number): boolean {
  if (!selectGroupIds(state).includes(target.groupId) || selectListingQuery(state, target)) {
    return false;
  }
  const userId = selectUserId(state);
  const { document } = selectTargetSnapshot(state, target);
  const events = selectCalendarLink(state, target)?.events ?? [];
  return (
    !document ||
    events.some(({ startAt }) => startAt > now) ||
    getTargetStatus(document, userId, now) !== 'finished' ||
    isTargetObsolete(document, userId, now)
  );
}

/** The queries for those targets of reminders and calendar events that no list provides. */
export function selectTargetQueries(state: RootState, now: number): QueryDefinition[] {
  const linkedTargets = selectCalendarLinks(state).map(({ target }) => target);
  return [...selectMyReminders(state), ...linkedTargets]
    .filter(target => selectNeedsOwnQuery(state, target, now))
    .map(getTargetQuery);
}

/** The queries whose results determine the user's notifications and calendar events. */
export function selectSourceQueries(state: RootState, now: number): QueryDefinition[] {
  const userId = selectUserId(state);
  return [
    ...listAccountQueries(userId),
    buildMyRemindersQuery(userId),
    ...selectGroupIds(state).flatMap(groupId => [
      getGroupQuery(groupId),
      ...listWorkQueries(groupId, userId),
    ]),
    ...selectTargetQueries(state, now),
  ];
}

/** Whether every source query has a whole result, cached or live. */
export function selectAreSourcesComplete(state: RootState, now: number): boolean {
  return selectSourceQueries(state, now)
    .map(getQueryKey)
    .every(
      queryKey => selectQueryDocuments(state, queryKey) && !selectIsResultPartial(state, queryKey),
    );
}
