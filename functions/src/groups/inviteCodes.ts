import { INVITE_CODE_LENGTH } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import { deleteDocuments, readDocuments, readReferences } from '../database/documents';
import { generateRandomCode } from '../generateRandomCode';

interface InviteCodeRotation {
  groupId: string;
  newCode: string;
  previousCodes: DocumentReference[];
}

export async function findUnusedInviteCode(context: TransactionContext): Promise<string> {
  const { database, transaction } = context;
  const code = generateRandomCode(INVITE_CODE_LENGTH);
  const [existingCode] = await readDocuments(transaction, database.inviteCodes.doc(code));
  return existingCode ? findUnusedInviteCode(context) : code;
}

export function createInviteCode(
  { database, transaction, now }: TransactionContext,
  groupId: string,
  code: string,
): void {
  transaction.create(database.inviteCodes.doc(code), { id: code, groupId, createdAt: now });
}

export function readInviteCodes(
  { database, transaction }: TransactionContext,
  groupId: string,
): Promise<DocumentReference[]> {
  return readReferences(transaction, database.inviteCodes.where('groupId', '==', groupId));
}

/** The reads of `rotateInviteCode`, since a transaction must finish reading before it writes. */
export async function prepareInviteCodeRotation(
  context: TransactionContext,
  groupId: string,
): Promise<InviteCodeRotation> {
  const [newCode, previousCodes] = await Promise.all([
    findUnusedInviteCode(context),
    readInviteCodes(context, groupId),
  ]);
  return { groupId, newCode, previousCodes };
}

/** Makes `newCode` the group's only invite code. */
export function rotateInviteCode(
  context: TransactionContext,
  { groupId, newCode, previousCodes }: InviteCodeRotation,
): void {
  deleteDocuments(context.transaction, previousCodes);
  createInviteCode(context, groupId, newCode);
}
