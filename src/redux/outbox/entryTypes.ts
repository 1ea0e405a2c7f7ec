import type { Services } from '../../services/Services';
import type { RootState } from '../store';
import {
  selectAreNotificationsRead,
  selectCachedProgress,
  selectIsEnrollmentCached,
  selectIsMessageCached,
  selectIsReadMarkCached,
} from './cachedWriteSelectors';
import type { EntryType, OutboxContent, OutboxEntry } from './outboxEntry';
import { sendCommand, sendCommandWithDeadline } from './sendCommand';
import { sendChatMessage, sendProofPhoto } from './sendWithPhoto';

/** Resolves to a command's result. It is idempotent, since an entry without a reply is repeated. */
export type EntrySender<Type extends EntryType> = (
  services: Services,
  entry: OutboxEntry<Type>,
  signal: AbortSignal,
) => Promise<unknown>;

/** How an entry shows as done before the server answers. */
interface OptimisticRules<Type extends EntryType> {
  /** Entries with the same ordering key and field key set the same value, so the last one wins. */
  getFieldKey(content: OutboxContent<Type>): string;
  /** Whether a listener has delivered the document as `content` leaves it. */
  selectIsCached(state: RootState, content: OutboxContent<Type>): boolean;
  /** The entry is discarded when the user loses the membership of this group. */
  getGroupId(content: OutboxContent<Type>): string | null;
}

interface EntryTypeDefinition<Type extends EntryType> {
  /** Entries with the same key are sent one at a time, in order. */
  getOrderingKey(content: OutboxContent<Type>): string;
  send: EntrySender<Type>;
  /** Null for an entry that shows progress instead, and cannot start offline. */
  optimistic: OptimisticRules<Type> | null;
  /** The user did not ask for it, so it is not counted as unsent and its failure is not shown. */
  isImplicit?: true;
}

function getEnrollmentKey({ taskId }: { taskId: string }): string {
  return `enrollment/${taskId}`;
}

/** Commands whose inputs name the same documents keep their order, and block no others. */
function getCommandKey({ request }: OutboxContent<'command'>): string {
  const documentIds = Object.entries(request.input)
    .filter(([fieldName]) => fieldName.endsWith('Id'))
    .map(([, documentId]) => documentId);
  return `command/${documentIds.sort().join('/') || request.name}`;
}

const ENTRY_TYPES: { [Type in EntryType]: EntryTypeDefinition<Type> } = {
  message: {
    getOrderingKey: ({ message }) => `channel/${message.channelId}`,
    send: sendChatMessage,
    optimistic: {
      getFieldKey: ({ message }) => message.id,
      selectIsCached: selectIsMessageCached,
      getGroupId: ({ message }) => message.groupId,
    },
  },
  tick: {
    getOrderingKey: ({ target }) => getEnrollmentKey(target),
    send: ({ database }, { content: { target, done } }) =>
      database.updateProgress(target, { done }),
    optimistic: {
      getFieldKey: ({ target }) => `${target.subtaskId}/done`,
      selectIsCached: (state, { target, done }) =>
        selectCachedProgress(state, target)?.done === done,
      getGroupId: ({ target }) => target.groupId,
    },
  },
  proofPhoto: {
    getOrderingKey: ({ target }) => getEnrollmentKey(target),
    send: sendProofPhoto,
    optimistic: {
      getFieldKey: ({ target }) => `${target.subtaskId}/photoKey`,
      selectIsCached: (state, { target, photo }) =>
        selectCachedProgress(state, target)?.photoKey === (photo?.storageKey ?? null),
      getGroupId: ({ target }) => target.groupId,
    },
  },
  readMark: {
    getOrderingKey: ({ readMark }) => `readMarks/${readMark.groupId}`,
    send: ({ database }, { content }) => database.saveReadMark(content.readMark),
    optimistic: {
      getFieldKey: ({ readMark }) => readMark.channelId,
      selectIsCached: selectIsReadMarkCached,
      getGroupId: ({ readMark }) => readMark.groupId,
    },
    isImplicit: true,
  },
  notificationsRead: {
    getOrderingKey: () => 'notifications',
    send: ({ database }, { content }) => database.markNotificationsRead(content.notifications),
    optimistic: {
      getFieldKey: ({ notifications }) => notifications.map(({ id }) => id).join('/'),
      selectIsCached: selectAreNotificationsRead,
      getGroupId: () => null,
    },
    isImplicit: true,
  },
  enrollment: {
    getOrderingKey: ({ request }) => getEnrollmentKey(request.input),
    send: sendCommand,
    optimistic: {
      getFieldKey: () => 'state',
      selectIsCached: selectIsEnrollmentCached,
      getGroupId: ({ request }) => request.input.groupId,
    },
  },
  starCommand: {
    getOrderingKey: ({ subjectIds }) => `stars/${subjectIds.join('/')}`,
    send: sendCommandWithDeadline,
    optimistic: null,
  },
  command: {
    getOrderingKey: getCommandKey,
    send: sendCommandWithDeadline,
    optimistic: null,
  },
};

export function getTypeDefinition<Type extends EntryType>(
  content: OutboxContent<Type>,
): EntryTypeDefinition<Type> {
  return ENTRY_TYPES[content.type];
}

export function getOrderingKey(content: OutboxContent): string {
  return getTypeDefinition(content).getOrderingKey(content);
}

function getFieldKey(content: OutboxContent): string | undefined {
  return getTypeDefinition(content).optimistic?.getFieldKey(content);
}

export function isSameField(first: OutboxContent, second: OutboxContent): boolean {
  const fieldKey = getFieldKey(first);
  return (
    fieldKey !== undefined &&
    fieldKey === getFieldKey(second) &&
    getOrderingKey(first) === getOrderingKey(second)
  );
}
