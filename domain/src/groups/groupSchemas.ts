import * as z from 'zod/mini';
import { buildSingleLineSchema, emojiSchema, groupInputSchema, idSchema } from '../common';
import { MAX_GROUP_NAME_LENGTH } from './group';
import { inviteCodeSchema } from './inviteCode';

export const createGroupSchema = z.object({
  name: buildSingleLineSchema(MAX_GROUP_NAME_LENGTH, 'Give the group a name.'),
  emoji: z.optional(emojiSchema),
});
export type CreateGroupInput = z.infer<typeof createGroupSchema>;

export const editGroupSchema = z.extend(groupInputSchema, createGroupSchema.shape);
export type EditGroupInput = z.infer<typeof editGroupSchema>;

export const joinGroupSchema = z.object({ inviteCode: inviteCodeSchema });
export type JoinGroupInput = z.infer<typeof joinGroupSchema>;

export const memberInputSchema = z.extend(groupInputSchema, { userId: idSchema });
export type MemberInput = z.infer<typeof memberInputSchema>;

export const setMemberRoleSchema = z.extend(memberInputSchema, {
  role: z.enum(['admin', 'member']),
});
export type SetMemberRoleInput = z.infer<typeof setMemberRoleSchema>;
