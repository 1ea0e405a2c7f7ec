import type { ErrorCode, ReadMark } from '@tallystar/domain';
import * as z from 'zod/mini';
import { parseStoredValue } from '../../services/storage/parseStoredValue';
import { buildEntry } from '../outbox/enqueueEntry';
import type {
  CommandRequest,
  EntryError,
  OutboxContent,
  OutboxEntry,
  StarCommandName,
} from '../outbox/outboxEntry';

export type StoredItem = [key: string, text: string];

interface QueuedWriteV1 {
  id: string;
  sequence: number;
  content: OutboxContent<'message' | 'tick' | 'proofPhoto'>;
  queuedAt: number;
  status: 'waiting' | 'failed';
  errorCode: ErrorCode | null;
}

type StarTransferV1 = CommandRequest<StarCommandName> & {
  id: string;
  subjectId: string;
  title: string;
  status: 'unconfirmed' | 'resolved';
  failureCount: number;
  error: EntryError | null;
};

/** For the items that had no order in format 1. It precedes every queued write. */
const UNORDERED_SEQUENCE = 0;

const recordSchema = z.object({ id: z.string() });
const channelsSchema = z.object({ readMarks: z.string() });
const readMarksSchema = z.array(z.object({ channelId: z.string(), sentAt: z.number() }));

function upgradeQueuedWrite(write: QueuedWriteV1): OutboxEntry {
  return {
    ...buildEntry(write.id, write.sequence, write.content),
    queuedAt: write.queuedAt,
    status: write.status,
    error: write.errorCode && { code: write.errorCode, details: {} },
  };
}

/**
 * The entry keeps the `requestId`. Format 1 had no deadline and stored no time, but it repeated a
 * transfer whenever it was online, so `lastOnlineAt` is close to the time of the first attempt.
 */
function upgradeStarTransfer(transfer: StarTransferV1, lastOnlineAt: number): OutboxEntry {
  const { id, subjectId, title, status, failureCount, error, ...request } = transfer;
  const content = { type: 'starCommand' as const, request, title, subjectIds: [subjectId] };
  const entry = { ...buildEntry(id, UNORDERED_SEQUENCE, content), firstAttemptAt: lastOnlineAt };
  return status === 'resolved'
    ? { ...entry, status: error ? 'failed' : 'succeeded', error }
    : { ...entry, isDeadlineDeferred: true };
}

function serializeEntry(entry: OutboxEntry): StoredItem {
  return [`outbox/${entry.id}`, JSON.stringify(entry)];
}

/** The read marks move to the account through the outbox. redux-persist stores each field as JSON. */
function upgradeChannels(userId: string, text: string): StoredItem[] {
  const channels = parseStoredValue<{ readMarks: string }>(text, channelsSchema);
  if (!channels) {
    return [];
  }
  const { readMarks: readMarksText, ...otherFields } = channels;
  const marks = parseStoredValue<Omit<ReadMark, 'userId'>[]>(readMarksText, readMarksSchema) ?? [];
  const entries = marks.map(mark =>
    buildEntry(`readMark-${mark.channelId}`, UNORDERED_SEQUENCE, {
      type: 'readMark',
      readMark: { ...mark, userId },
    }),
  );
  return [['channels', JSON.stringify(otherFields)], ...entries.map(serializeEntry)];
}

/** The format 2 items that replace one format 1 item. The keys are relative to the user's prefix. */
export function upgradeUserItem(
  userId: string,
  key: string,
  text: string,
  lastOnlineAt: number,
): StoredItem[] {
  const [name, recordId] = key.split('/');
  // It moves unchanged, so that the session counts it and tells the user.
  const corruptItem: StoredItem = [`outbox/${recordId}`, text];

  switch (name) {
    case 'queuedWrites': {
      const write = parseStoredValue<QueuedWriteV1>(text, recordSchema);
      return [write ? serializeEntry(upgradeQueuedWrite(write)) : corruptItem];
    }
    case 'starTransfers': {
      const transfer = parseStoredValue<StarTransferV1>(text, recordSchema);
      return [transfer ? serializeEntry(upgradeStarTransfer(transfer, lastOnlineAt)) : corruptItem];
    }
    case 'channels':
      return upgradeChannels(userId, text);
    default:
      return [[key, text]];
  }
}
