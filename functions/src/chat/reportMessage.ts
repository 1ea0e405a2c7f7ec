import { isMessageRemoved, type MessageInput, type ReportResult } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';
import { notifyMembers } from '../notifications/notifyMembers';
import { getReportReference, writeReport } from './messageReports';

export async function reportMessage(
  context: GroupCommandContext,
  { messageId }: MessageInput,
): Promise<ReportResult> {
  const { database, transaction, group, userId } = context;
  const reportReference = getReportReference(database, messageId, userId);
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

  writeReport(context, message, userId);
  // The operator's log-based alert matches this message.
  logger.warn('Message reported', { reportId: reportReference.id });

  // An admin who sent the message does not learn who reported it.
  const adminIds = group.adminIds.filter(adminId => adminId !== message.senderId);
  notifyMembers(context, adminIds, {
    type: 'messageReported',
    actorId: userId,
    subjectId: messageId,
    title: group.name,
    emoji: group.emoji,
  });
  return { status: 'recorded' };
}
