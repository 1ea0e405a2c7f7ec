import { findDecisionError, throwIfError, type DecisionInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import type { ApprovalReferences } from './enrollmentDocuments';
import { payEnrollment, type ApprovalDocuments } from './payEnrollment';

/** Returns the documents after the approval. It throws a DomainError only before any write. */
export function approveSubmission(
  context: GroupCommandContext,
  { taskId, userId, submissionNumber }: DecisionInput,
  [task, enrollment, membership]: DocumentsOf<ApprovalReferences>,
): ApprovalDocuments {
  const { group, userId: adminId } = context;
  assertInGroup(task, group.id, `taskId=${taskId}`);
  assertInGroup(membership, group.id, `userId=${userId}`);
  assertInGroup(enrollment, group.id, `The enrollment of userId=${userId}`);
  if (enrollment.state === 'approved') {
    return [task, enrollment, membership];
  }
  throwIfError(findDecisionError(enrollment, submissionNumber, adminId, group));

  return payEnrollment(context, [task, enrollment, membership], 'reviewed');
}

export async function approveEnrollment(
  context: GroupCommandContext,
  input: DecisionInput,
  documents: DocumentsOf<ApprovalReferences>,
): Promise<void> {
  approveSubmission(context, input, documents);
}
