import { getMembershipId, type GroupInput, type Membership } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { defineCommand, type Command } from '../commands/defineCommand';
import { runGroupTransaction } from '../commands/transactions';
import type { DocumentsOf } from '../database/documents';
import { assertDelegationAllowed } from './authorizeDelegation';

/**
 * As `definePrefetchingCommand` for a member. With `input.managedUserId` the caller must be an
 * admin, and `handler` runs as that managed member. The receipt stays the caller's.
 */
export function defineDelegableCommand<
  Input extends GroupInput & { managedUserId?: string | null },
  References extends DocumentReference[],
  Result,
>(
  schema: z.ZodMiniType<Input>,
  listReferences: (context: CommandContext, input: Input) => References,
  handler: (
    context: GroupCommandContext,
    input: Input,
    documents: DocumentsOf<References>,
  ) => Promise<Result>,
): Command<Result> {
  return defineCommand(schema, (commandContext, input) => {
    const { groupId, managedUserId: userId } = input;
    const references = listReferences(
      { ...commandContext, userId: userId ?? commandContext.userId },
      input,
    );
    if (!userId) {
      return runGroupTransaction(
        commandContext,
        groupId,
        'member',
        references,
        (context, documents) => handler(context, input, documents),
      );
    }

    return runGroupTransaction<[DocumentReference<Membership>, ...References], Result>(
      commandContext,
      groupId,
      'admin',
      [commandContext.database.memberships.doc(getMembershipId(groupId, userId)), ...references],
      (context, [membership, ...documents]) => {
        assertDelegationAllowed(context.membership, membership);
        const delegateId = context.userId;
        return handler({ ...context, userId, membership, delegateId }, input, documents);
      },
    );
  });
}
