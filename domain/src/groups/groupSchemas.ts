import * as z from 'zod/mini';
import { buildSingleLineSchema, emojiSchema, groupInputSchema, idSchema } from '../common';
import { timeZoneSchema } from '../days';
import { MAX_GROUP_NAME_LENGTH } from './group';
import { inviteCodeSchema } from './inviteCode';

export const createGroupSchema = z.object({
  name: buildSingleLineSchema(MAX_GROUP_NAME_LENGTH, 'Give the group a name.'),
  emoji: z.optional(emojiSchema),
  timeZone: z.optional(timeZoneSchema),
});
export type CreateGroupInput = z.infer<typeof createGroupSchema>;

/** An omitted field keeps its value. */
export const editGroupSchema = z.extend(groupInputSchema, {
  ...z.partial(createGroupSchema).shape,
  isApprovalRequiredByDefault: z.optional(z.boolean()),
});
export type EditGroupInput = z.infer<typeof editGroupSchema>;

export const joinGroupSchema = z.object({ inviteCode: inviteCodeSchema });
export type JoinGroupInput = z.infer<typeof joinGroupSchema>;

export const memberInputSchema = z.extend(groupInputSchema, { userId: idSchema });
export type MemberInput = z.infer<typeof memberInputSchema>;

export const setMemberRoleSchema = z.extend(memberInputSchema, {
  role: z.enum(['admin', 'member']),
});
export type SetMemberRoleInput = z.infer<typeof setMemberRoleSchema>;
