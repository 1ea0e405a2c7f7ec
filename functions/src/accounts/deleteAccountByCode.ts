import { randomUUID } from 'node:crypto';
import { DomainError, emailSchema, magicLinkCodeSchema, type CommandName } from '@tallystar/domain';
import * as z from 'zod/mini';
import { executeCommand } from '../commands/executeCommand';
import { parseInput } from '../commands/parseInput';
import type { Dependencies } from '../dependencies';
import { redeemMagicLink } from '../magicLinks/redeemMagicLink';
import { ignoreAuthError } from './ignoreAuthError';

const deletionSchema = z.object({
  email: emailSchema,
  code: magicLinkCodeSchema,
  /** The consent to delete the groups that the user created. */
  shouldDeleteGroups: z.boolean(),
});

async function deleteGroupsAndAccount(
  dependencies: Dependencies,
  userId: string,
  shouldDeleteGroups: boolean,
  now: number,
): Promise<void> {
  function runCommand(name: CommandName, input: object): Promise<unknown> {
    const request = { name, requestId: randomUUID(), input };
    return executeCommand(dependencies, { userId, authenticatedAt: now }, request, now);
  }

  const createdGroups = await dependencies.database.groups.where('creatorId', '==', userId).get();
  if (!createdGroups.empty && !shouldDeleteGroups) {
    throw new DomainError(
      'CREATOR_MUST_TRANSFER',
      `userId=${userId} is the creator of groupCount=${createdGroups.size}`,
      { groupNames: createdGroups.docs.map(group => `“${group.data().name}”`).join(', ') },
    );
  }
  for (const { id: groupId } of createdGroups.docs) {
    await runCommand('deleteGroup', { groupId });
  }
  await runCommand('deleteAccount', {});
}

/** Deletes the account of a user without the app, who proves their email with a code. */
export async function deleteAccountByCode(
  dependencies: Dependencies,
  rawInput: unknown,
  clientAddress: string,
  now: number,
): Promise<void> {
  const { database, auth } = dependencies;
  const { email, code, shouldDeleteGroups } = parseInput(deletionSchema, rawInput);
  await redeemMagicLink({ database, clientAddress, now }, code, async link => {
    if (link.purpose !== 'deleteAccount' || link.email !== email) {
      throw new DomainError(
        'MAGIC_LINK_INVALID',
        'code was not sent to delete the account of email',
      );
    }
    const login = await ignoreAuthError('auth/user-not-found', auth.getUserByEmail(email));
    if (!login) {
      throw new DomainError('ACCOUNT_NOT_FOUND', 'email has no login');
    }
    await deleteGroupsAndAccount(dependencies, login.uid, shouldDeleteGroups, now);
  });
}
