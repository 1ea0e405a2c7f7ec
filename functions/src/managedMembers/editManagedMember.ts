import { getMembershipId, type EditManagedMemberInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readDocuments, updateDocument } from '../database/documents';
import { assertDelegationAllowed } from './authorizeDelegation';

export async function editManagedMember(
  { database, transaction, membership }: GroupCommandContext,
  { groupId, userId, ...changes }: EditManagedMemberInput,
): Promise<void> {
  const targetReference = database.memberships.doc(getMembershipId(groupId, userId));
  const [target] = await readDocuments(transaction, targetReference);
  assertDelegationAllowed(membership, target);

  updateDocument(transaction, database.users.doc(userId), changes);
  updateDocument(transaction, targetReference, changes);
}
