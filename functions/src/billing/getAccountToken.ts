import { randomUUID } from 'node:crypto';
import type { CommandResult } from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';
import { readCallerProfile } from '../groups/memberships';
import { openAccountTokens } from './billingCollections';

/** The stores attach this token to a purchase. The App Store needs a UUID, which a uid is not. */
export async function getAccountToken(
  context: UserCommandContext,
): Promise<CommandResult<'getAccountToken'>> {
  const { database, transaction } = context;
  const { id: userId } = await readCallerProfile(context);
  const reference = openAccountTokens(database).doc(userId);
  const [record] = await readDocuments(transaction, reference);
  if (record) {
    return { accountToken: record.accountToken };
  }

  const accountToken = randomUUID();
  transaction.create(reference, { id: userId, accountToken });
  return { accountToken };
}
