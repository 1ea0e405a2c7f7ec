import { DAY_MS, type Message } from '@tallystar/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import { openCollection, type Database } from '../database/database';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { deriveId } from '../database/deriveId';

const REPORT_LIFETIME_MS = 90 * DAY_MS;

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

export function getReportReference(
  database: Database,
  messageId: string,
  reporterId: string,
): DocumentReference<MessageReport> {
  return openMessageReports(database).doc(deriveId(messageId, reporterId));
}

export function writeReport(
  { database, transaction, now }: TransactionContext,
  { id: messageId, groupId, senderId, text, imageKey }: Message,
  reporterId: string,
): void {
  const reference = getReportReference(database, messageId, reporterId);
  transaction.set(reference, {
    id: reference.id,
    groupId,
    messageId,
    senderId,
    text,
    imageKey,
    reporterId,
    createdAt: now,
    expiresAt: now + REPORT_LIFETIME_MS,
  });
}

/** Deletes the reports by the user, and those that hold the user's text. */
export async function deleteUserReports(database: Database, userId: string): Promise<void> {
  await deleteQueryResults(openMessageReports(database).where('reporterId', '==', userId));
  await deleteQueryResults(openMessageReports(database).where('senderId', '==', userId));
}

export async function deleteGroupReports(database: Database, groupId: string): Promise<void> {
  await deleteQueryResults(openMessageReports(database).where('groupId', '==', groupId));
}
