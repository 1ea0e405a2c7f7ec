import type { Message } from './message';

export const MAX_CHANNEL_READ_TIMES = 200;

/**
 * How far a user has read a group's channels. The times are `sentAt` values, which are stored as
 * numbers so that their fraction of a millisecond compares exactly.
 */
export interface ReadMarks {
  id: string;
  userId: string;
  groupId: string;
  /** Every message up to this time is read, in every channel. */
  groupReadTime: number;
  /** By channel id. It holds only the times after `groupReadTime`. */
  channelReadTimes: Record<string, number>;
}

export type ReadTimes = Pick<ReadMarks, 'groupReadTime' | 'channelReadTimes'>;

/** Records that a user has read one channel up to `sentAt`. */
export interface ReadMark {
  userId: string;
  groupId: string;
  channelId: string;
  sentAt: number;
  groupReadTime?: number;
}

export const INITIAL_READ_TIMES: ReadTimes = { groupReadTime: 0, channelReadTimes: {} };

export function getReadMarksId(userId: string, groupId: string): string {
  return `${userId}_${groupId}`;
}

export function isMessageRead(
  { channelId, sentAt }: Pick<Message, 'channelId' | 'sentAt'>,
  { groupReadTime, channelReadTimes }: ReadTimes,
): boolean {
  return sentAt <= Math.max(groupReadTime, channelReadTimes[channelId] ?? 0);
}

/** No time decreases, so the marks of several devices can arrive in any order. */
export function applyReadMark(readTimes: ReadTimes, mark: ReadMark): ReadTimes {
  const channelReadTime = Math.max(mark.sentAt, readTimes.channelReadTimes[mark.channelId] ?? 0);
  const entries = Object.entries({
    ...readTimes.channelReadTimes,
    [mark.channelId]: channelReadTime,
  }).sort(([, firstTime], [, secondTime]) => secondTime - firstTime);
  // `groupReadTime` covers the entries beyond the limit, so that their channels stay read.
  const [, evictedTime = 0] = entries[MAX_CHANNEL_READ_TIMES] ?? [];
  const groupReadTime = Math.max(readTimes.groupReadTime, mark.groupReadTime ?? 0, evictedTime);
  return {
    groupReadTime,
    channelReadTimes: Object.fromEntries(entries.filter(([, time]) => time > groupReadTime)),
  };
}
