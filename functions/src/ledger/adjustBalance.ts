import {
  findAdjustBalanceError,
  getMembershipId,
  throwIfError,
  type AdjustBalanceInput,
  type LedgerEntry,
  type Membership,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import { notifyMembers } from '../notifications/notifyMembers';
import { appendLedgerEntry, getEntryReference } from './appendLedgerEntry';

type AdjustmentReferences = [DocumentReference<Membership>, DocumentReference<LedgerEntry>];

function getCause({ userId, requestId }: CommandContext): Pick<LedgerEntry, 'reason' | 'refId'> {
  return { reason: 'adjustment', refId: deriveId('adjustment', userId, requestId) };
}

export function listAdjustmentReferences(
  context: CommandContext,
  { groupId, userId }: AdjustBalanceInput,
): AdjustmentReferences {
  const { database } = context;
  return [
    database.memberships.doc(getMembershipId(groupId, userId)),
    getEntryReference(database, userId, getCause(context)),
  ];
}

export async function adjustBalance(
  context: GroupCommandContext,
  { userId, delta, note }: AdjustBalanceInput,
  [membership, storedEntry]: DocumentsOf<AdjustmentReferences>,
): Promise<void> {
  const { group, userId: actorId } = context;
  // The row outlives the receipt of its request.
  if (storedEntry) {
    return;
  }
  assertInGroup(membership, group.id, `userId=${userId}`);
  throwIfError(findAdjustBalanceError(membership, delta, actorId, group));

  const details = { subjectId: group.id, title: group.name, emoji: group.emoji, actorId, note };
  appendLedgerEntry(context, membership, {
    ...getCause(context),
    ...details,
    subjectType: 'group',
    delta,
  });
  notifyMembers(context, [userId], { ...details, type: 'balanceAdjusted', stars: delta });
}
