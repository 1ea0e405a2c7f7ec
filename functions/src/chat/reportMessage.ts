import { DAY_MS, isMessageRemoved, type MessageInput, type ReportResult } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import type { GroupCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { assertInGroup, readDocuments } from '../database/documents';
import { notifyMembers } from '../notifications/notifyMembers';
import { openMessageReports } from './messageReports';

const REPORT_LIFETIME_MS = 90 * DAY_MS;

export async function reportMessage(
  context: GroupCommandContext,
  { messageId }: MessageInput,
): Promise<ReportResult> {
  const { database, transaction, group, userId, now } = context;
  const reportReference = openMessageReports(database).doc(deriveId(messageId, userId));
  const [message, earlierReport] = await readDocuments(
    transaction,
    database.messages.doc(messageId),
    reportReference,
  );
  assertInGroup(message, group.id, `messageId=${messageId}`);
  if (isMessageRemoved(message)) {
    return { status: 'messageRemoved' };
  }
  if (earlierReport) {
    return { status: 'duplicate' };
  }

  const { senderId, text, imageKey } = message;
  transaction.set(reportReference, {
    id: reportReference.id,
    groupId: group.id,
    messageId,
    senderId,
    text,
    imageKey,
    reporterId: userId,
    createdAt: now,
    expiresAt: now + REPORT_LIFETIME_MS,
  });
  // The operator's log-based alert matches this message.
  logger.warn('Message reported', { reportId: reportReference.id });

  // An admin who sent the message does not learn who reported it.
  const adminIds = group.adminIds.filter(adminId => adminId !== senderId);
  notifyMembers(context, adminIds, {
    type: 'messageReported',
    actorId: userId,
    subjectId: messageId,
    title: group.name,
    emoji: group.emoji,
  });
  return { status: 'recorded' };
}
