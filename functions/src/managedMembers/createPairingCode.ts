import {
  DAY_MS,
  PAIRING_CODE_LENGTH,
  type CommandResult,
  type MemberInput,
} from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { generateRandomCode } from '../generateRandomCode';
import { authorizeDelegation } from './authorizeDelegation';
import { getPairingCodeReference } from './pairingCodeDocuments';

/** It writes no receipt, which would store the code. A repeated request creates another code. */
export async function createPairingCode(
  context: CommandContext,
  input: MemberInput,
): Promise<CommandResult<'createPairingCode'>> {
  const { database, now } = context;
  await authorizeDelegation(context, input);

  const code = generateRandomCode(PAIRING_CODE_LENGTH);
  const reference = getPairingCodeReference(database, code);
  await reference.create({
    ...input,
    id: reference.id,
    issuerId: context.userId,
    createdAt: now,
    isUsed: false,
    expiresAt: now + DAY_MS,
  });
  return { code };
}
