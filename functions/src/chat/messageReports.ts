import type { Message } from '@tallystar/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deleteQueryResults } from '../database/deleteQueryResults';

/**
 * The operator's record of a report, which no client can read. It copies the text, because the
 * sender can remove the message before the operator has seen it.
 */
interface MessageReport extends Pick<Message, 'groupId' | 'senderId' | 'text' | 'imageKey'> {
  id: string;
  messageId: string;
  reporterId: string;
  createdAt: number;
  /** The field of the TTL policy. */
  expiresAt: number;
}

export function openMessageReports({ firestore }: Database): CollectionReference<MessageReport> {
  return openCollection(firestore, 'messageReports');
}

/** Deletes the reports by the user, and those that hold the user's text. */
export async function deleteUserReports(database: Database, userId: string): Promise<void> {
  await deleteQueryResults(openMessageReports(database).where('reporterId', '==', userId));
  await deleteQueryResults(openMessageReports(database).where('senderId', '==', userId));
}

export async function deleteGroupReports(database: Database, groupId: string): Promise<void> {
  await deleteQueryResults(openMessageReports(database).where('groupId', '==', groupId));
}
