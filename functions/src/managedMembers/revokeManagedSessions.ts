import { getMembershipId, type MemberInput } from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { getReceiptReference } from '../commands/receipts';
import { runUserTransaction } from '../commands/transactions';
import { updateDocument } from '../database/documents';
import { signOutAllDevices } from '../sessions/signOutAllDevices';
import { authorizeDelegation } from './authorizeDelegation';
import { restoreManagedLogin } from './managedLogins';
import { deletePairingCodes } from './pairingCodeDocuments';

/** The receipt is in the last commit, so a retry repeats only an interrupted call. */
export async function revokeManagedSessions(
  context: CommandContext,
  input: MemberInput,
): Promise<void> {
  const { database, auth } = context;
  const { groupId, userId } = input;
  const receipt = await getReceiptReference(context).get();
  if (!receipt.exists) {
    await authorizeDelegation(context, input);
    await deletePairingCodes(database, userId);
    await restoreManagedLogin(auth, userId);
    await signOutAllDevices(context, userId, 'devicesSignedOut');
  }
  await runUserTransaction(context, async ({ transaction }) => {
    const reference = database.memberships.doc(getMembershipId(groupId, userId));
    updateDocument(transaction, reference, { pairingTimes: [] });
  });
}
