import * as z from 'zod/mini';
import { inviteCodeSchema } from '../groups/inviteCode';
import { magicLinkCodeSchema } from './magicLink';

function buildCodeTypeSchema<Type extends string>(
  type: Type,
  codeSchema: z.ZodMiniType<string, string>,
): z.ZodMiniType<{ type: Type; code: string }, string> {
  return z.pipe(
    codeSchema,
    z.transform(code => ({ type, code })),
  );
}

/** Any code that a user can be given. The types differ in length, and the longest is tried first. */
export const enteredCodeSchema = z.union(
  [
    buildCodeTypeSchema('signIn', magicLinkCodeSchema),
    buildCodeTypeSchema('invite', inviteCodeSchema),
  ],
  "That doesn't look like a whole code. Check it, or paste it.",
);
export type EnteredCode = z.infer<typeof enteredCodeSchema>;
