import * as z from 'zod/mini';
import { inviteCodeSchema } from '../groups/inviteCode';
import { pairingCodeSchema } from '../managedMembers/pairingCode';
import { magicLinkCodeSchema } from './magicLink';

export type CodeType = 'signIn' | 'pairing' | 'invite';

export interface EnteredCode {
  type: CodeType;
  code: string;
}

/** The `code` parameter of the first link in `text`. */
export function findLinkCode(text: string): string | undefined {
  return /[#?&]code=([\w-]+)/.exec(text)?.[1]?.replace(/-/g, '').toUpperCase();
}

function buildCodeTypeSchema(
  type: CodeType,
  codeSchema: z.ZodMiniType<string, string>,
): z.ZodMiniType<EnteredCode, string> {
  return z.pipe(
    codeSchema,
    z.transform(code => ({ type, code })),
  );
}

/** Any code that a user can be given. The types differ in length, and the longest is tried first. */
export const enteredCodeSchema = z.pipe(
  // A word beside a link, such as the group's name, could pass for a longer code.
  z.string().check(z.overwrite(text => findLinkCode(text) ?? text)),
  z.union(
    [
      buildCodeTypeSchema('signIn', magicLinkCodeSchema),
      buildCodeTypeSchema('pairing', pairingCodeSchema),
      buildCodeTypeSchema('invite', inviteCodeSchema),
    ],
    "That doesn't look like a whole code. Check it, or paste it.",
  ),
);
