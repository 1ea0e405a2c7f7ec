import {
  DomainError,
  type ApproveEnrollmentsInput,
  type CommandResult,
  type DecisionInput,
  type ErrorCode,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import type { DocumentsOf } from '../database/documents';
import { approveSubmission } from './approveEnrollment';
import { listApprovalReferences, type ApprovalReferences } from './enrollmentDocuments';

/** The documents of all decisions, each once. */
export function listBatchReferences(
  context: CommandContext,
  { groupId, decisions }: ApproveEnrollmentsInput,
): DocumentReference[] {
  const references = decisions.flatMap(decision =>
    listApprovalReferences(context, { ...decision, groupId }),
  );
  return [...new Map(references.map(reference => [reference.path, reference])).values()];
}

/** Updates `documentsByPath`, so that the next decision continues from this one's task and balance. */
function approveDecision(
  context: GroupCommandContext,
  decision: DecisionInput,
  documentsByPath: Map<string, unknown>,
): ErrorCode | null {
  const paths = listApprovalReferences(context, decision).map(({ path }) => path);
  const documents = paths.map(path => documentsByPath.get(path)) as DocumentsOf<ApprovalReferences>;
  try {
    const savedDocuments = approveSubmission(context, decision, documents);
    paths.forEach((path, index) => documentsByPath.set(path, savedDocuments[index]));
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return error.code;
    }
    throw error;
  }
}

export async function approveEnrollments(
  context: GroupCommandContext,
  input: ApproveEnrollmentsInput,
  documents: unknown[],
): Promise<CommandResult<'approveEnrollments'>> {
  const { groupId, decisions } = input;
  const documentsByPath = new Map(
    listBatchReferences(context, input).map(({ path }, index) => [path, documents[index]]),
  );
  return {
    errorCodes: decisions.map(decision =>
      approveDecision(context, { ...decision, groupId }, documentsByPath),
    ),
  };
}
