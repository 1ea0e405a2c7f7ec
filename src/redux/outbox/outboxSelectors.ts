import { createSelector } from '@reduxjs/toolkit';
import type { ReadMark } from '@tallystar/domain';
import type { NotificationVersion } from '../../services/database/DatabaseService';
import { selectIsOnline } from '../session/sessionSlice';
import type { RootState } from '../store';
import { getOrderingKey, getTypeDefinition } from './entryTypes';
import {
  hasEntryType,
  isCommandEntry,
  isEntryPending,
  type EntryType,
  type OutboxEntry,
} from './outboxEntry';
import { outboxAdapter } from './outboxSlice';

/** `selectOutboxEntries` is in queue order. */
export const { selectAll: selectOutboxEntries } = outboxAdapter.getSelectors(
  (state: RootState) => state.outbox,
);

export function selectEntry(state: RootState, id: string): OutboxEntry | undefined {
  return state.outbox.entities[id];
}

export function selectFailedDependency(
  state: RootState,
  { failedDependencyId }: OutboxEntry,
): OutboxEntry | undefined {
  return failedDependencyId ? selectEntry(state, failedDependencyId) : undefined;
}

export function selectEntriesOfType<Type extends EntryType>(
  state: RootState,
  ...types: Type[]
): OutboxEntry<Type>[] {
  return selectOutboxEntries(state).filter(entry => hasEntryType(entry, ...types));
}

/** The entries that overlay the cache. A failed one has lost its optimistic state. */
function selectOverlayEntries<Type extends EntryType>(
  state: RootState,
  ...types: Type[]
): OutboxEntry<Type>[] {
  return selectEntriesOfType(state, ...types).filter(({ status }) => status !== 'failed');
}

/** What the user has done and the server has not accepted: the pending and the failed entries. */
export const selectUnsentEntries = createSelector(selectOutboxEntries, entries =>
  entries.filter(
    entry =>
      (isEntryPending(entry) || entry.status === 'failed') &&
      !getTypeDefinition(entry.content).isImplicit,
  ),
);

export function selectUnsentEntryCount(state: RootState): number {
  return selectUnsentEntries(state).length;
}

/** The commands whose outcome no control has shown. A dependent is covered by its dependency. */
export const selectUndismissedResults = createSelector(selectOutboxEntries, entries =>
  entries
    .filter(isCommandEntry)
    .filter(({ status }) => status === 'succeeded' || status === 'failed')
    .filter(
      ({ failedDependencyId }, _index, results) =>
        !results.some(({ id }) => id === failedDependencyId),
    ),
);

/** A chat photo that hangs or keeps failing lets the channel's later messages overtake it. */
function isDelayedChatPhoto({ content, error }: OutboxEntry): boolean {
  return content.type === 'message' && content.photo !== null && error !== null;
}

/** The first waiting entry that no earlier one of the same ordering key blocks, while online. */
export function selectNextSendableEntry(state: RootState): OutboxEntry | undefined {
  if (!selectIsOnline(state)) {
    return undefined;
  }
  const blockedKeys = new Set<string>();
  for (const entry of selectOutboxEntries(state).filter(isEntryPending)) {
    const orderingKey = getOrderingKey(entry.content);
    if (entry.status === 'waiting' && !blockedKeys.has(orderingKey)) {
      return entry;
    }
    if (!isDelayedChatPhoto(entry)) {
      blockedKeys.add(orderingKey);
    }
  }
  return undefined;
}

export function selectPendingStarCommand(
  state: RootState,
  subjectIds: string[],
): OutboxEntry<'starCommand'> | undefined {
  return selectEntriesOfType(state, 'starCommand').find(
    entry => isEntryPending(entry) && entry.content.subjectIds.some(id => subjectIds.includes(id)),
  );
}

/** The command that decides how the user's enrollment in `taskId` shows. */
export function selectLatestEnrollmentEntry(
  state: RootState,
  taskId: string,
): OutboxEntry<'enrollment'> | undefined {
  return selectOverlayEntries(state, 'enrollment')
    .filter(({ content }) => content.request.input.taskId === taskId)
    .at(-1);
}

export function selectQueuedReadMarks(state: RootState): ReadMark[] {
  return selectOverlayEntries(state, 'readMark').map(({ content }) => content.readMark);
}

export function selectQueuedReadNotifications(state: RootState): NotificationVersion[] {
  return selectOverlayEntries(state, 'notificationsRead').flatMap(
    ({ content }) => content.notifications,
  );
}
