import { createSelector } from '@reduxjs/toolkit';
import {
  TARGET_COLLECTIONS,
  type Reminder,
  type ReminderTarget,
  type TargetDocument,
  type TargetType,
} from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { buildMyRemindersQuery } from '../../queries/reminderQueries';
import type { DocumentQuery, QueryDefinition } from '../../services/database/DocumentQuery';
import { selectMyMemberships } from '../groups/membershipSelectors';
import { selectCachedDocument, selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import type { CalendarLink } from './reminderDeviceSlice';

export interface TargetSnapshot {
  /** Undefined until it has loaded. Null when it is deleted or the user has left its group. */
  document: TargetDocument | null | undefined;
  groupName: string | undefined;
  /** Whether the server has confirmed `document` in this session. */
  isLive: boolean;
}

export interface ReminderEntry extends TargetSnapshot {
  reminder: Reminder;
}

export function getTargetQuery({
  groupId,
  targetType,
  targetId,
}: ReminderTarget): DocumentQuery<(typeof TARGET_COLLECTIONS)[TargetType]> {
  return { collection: TARGET_COLLECTIONS[targetType], groupId, documentId: targetId };
}

function selectIsQueryLive(state: RootState, query: QueryDefinition): boolean {
  return state.queryCache.listenerStates[getQueryKey(query)] === 'live';
}

export function selectAreRemindersLive(state: RootState): boolean {
  return selectIsQueryLive(state, buildMyRemindersQuery(selectUserId(state)));
}

export function selectIsMember(state: RootState, groupId: string): boolean {
  return selectMyMemberships(state).some(membership => membership.groupId === groupId);
}

export function selectTargetSnapshot(state: RootState, target: ReminderTarget): TargetSnapshot {
  const areMembershipsLive = selectIsQueryLive(state, buildMyMembershipsQuery(selectUserId(state)));
  if (areMembershipsLive && !selectIsMember(state, target.groupId)) {
    return { document: null, groupName: undefined, isLive: true };
  }
  const query = getTargetQuery(target);
  return {
    document: selectCachedDocument(state, query.collection, target.targetId),
    groupName: selectCachedDocument(state, 'groups', target.groupId)?.name,
    isLive: selectIsQueryLive(state, query),
  };
}

/** The user's reminders in all of their groups, each with its target. */
export function selectReminderEntries(state: RootState): ReminderEntry[] {
  const queryKey = getQueryKey(buildMyRemindersQuery(selectUserId(state)));
  const reminders = selectQueryDocuments<'reminders'>(state, queryKey) ?? [];
  return reminders.map(reminder => ({ reminder, ...selectTargetSnapshot(state, reminder) }));
}

export const selectMyCalendarLinks = createSelector(
  [(state: RootState) => state.reminderDevice.calendarLinks, selectUserId],
  (links, userId) => links.filter(link => link.userId === userId),
);

export function selectCalendarLink(state: RootState, targetId: string): CalendarLink | undefined {
  return selectMyCalendarLinks(state).find(({ target }) => target.targetId === targetId);
}
