import type { DayRange, Group, Membership, TimeRange } from '@tallystar/domain';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import type { Cursor } from './readPage';

export interface ExportContext extends TimeRange, DayRange {
  database: Database;
  group: Group;
  /** The one member whose rows are exported, or null for all members. */
  userId: string | null;
  /** All of the group's, former ones included. */
  memberships: Membership[];
  /** Each has a distinct name. */
  activeMembers: Membership[];
  cursor: Cursor | null;
}

export type Row = (string | number | null)[];

export interface Dataset {
  /** The part of the file name that follows the group's name. */
  fileLabel: string;
  header: string[];
  readRows(context: ExportContext): Promise<{ rows: Row[]; nextCursor: string | null }>;
}

/** The documents of `collection` that the caller may export. */
export function queryExportable<Document>(
  { group, userId }: Pick<ExportContext, 'group' | 'userId'>,
  collection: CollectionReference<Document>,
): Query<Document> {
  const query = collection.where('groupId', '==', group.id);
  return userId === null ? query : query.where('userId', '==', userId);
}

export function getMemberName(
  { activeMembers }: ExportContext,
  userId: string | null,
): string | null {
  if (userId === null) {
    return null;
  }
  return activeMembers.find(member => member.userId === userId)?.displayName ?? 'Former member';
}

/** Formats a time as `YYYY-MM-DD HH:mm:ss`, which spreadsheets read as a date in every locale. */
export function createTimeFormatter(timeZone: string): (time: number | null) => string | null {
  // Swedish uses the ISO 8601 format.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return time => (time === null ? null : format.format(time));
}
