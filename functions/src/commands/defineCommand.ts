import type { CommandName, GroupInput, Role } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';
import { deriveId } from '../database/deriveId';
import type { DocumentsOf } from '../database/documents';
import type { CommandContext, GroupCommandContext, UserCommandContext } from './commandContext';
import { parseInput } from './parseInput';
import { runGroupTransaction, runUserTransaction } from './transactions';

export type Command<Result> = (
  context: Omit<CommandContext, 'requestHash'>,
  name: CommandName,
  rawInput: unknown,
) => Promise<Result>;

/** A command whose handler manages its own transactions. */
export function defineCommand<Input, Result>(
  schema: z.ZodMiniType<Input>,
  handler: (context: CommandContext, input: Input) => Promise<Result>,
): Command<Result> {
  return (context, name, rawInput) => {
    const input = parseInput(schema, rawInput);
    return handler({ ...context, requestHash: deriveId(name, input) }, input);
  };
}

/** A command that runs in one transaction. */
export function defineUserCommand<Input, Result>(
  schema: z.ZodMiniType<Input>,
  handler: (context: UserCommandContext, input: Input) => Promise<Result>,
): Command<Result> {
  return defineCommand(schema, (commandContext, input) =>
    runUserTransaction(commandContext, context => handler(context, input)),
  );
}

/** A command that runs in one transaction, for a member of `input.groupId` with `requiredRole`. */
export function defineGroupCommand<Input extends GroupInput, Result>(
  schema: z.ZodMiniType<Input>,
  requiredRole: Role,
  handler: (context: GroupCommandContext, input: Input) => Promise<Result>,
): Command<Result> {
  return defineCommand(schema, (commandContext, input) =>
    runGroupTransaction(commandContext, input.groupId, requiredRole, [], context =>
      handler(context, input),
    ),
  );
}

/** As `defineGroupCommand`, and saves a round trip by reading `handler`'s documents for it. */
export function definePrefetchingCommand<
  Input extends GroupInput,
  References extends DocumentReference[],
  Result,
>(
  schema: z.ZodMiniType<Input>,
  requiredRole: Role,
  listReferences: (context: CommandContext, input: Input) => References,
  handler: (
    context: GroupCommandContext,
    input: Input,
    documents: DocumentsOf<References>,
  ) => Promise<Result>,
): Command<Result> {
  return defineCommand(schema, (commandContext, input) =>
    runGroupTransaction(
      commandContext,
      input.groupId,
      requiredRole,
      listReferences(commandContext, input),
      (context, documents) => handler(context, input, documents),
    ),
  );
}
