import * as z from 'zod/mini';
import { avatarEmojiSchema, MAX_DISPLAY_NAME_LENGTH } from '../accounts';
import { buildSingleLineSchema, groupInputSchema, idSchema } from '../common';

export const managedProfileSchema = z.object({
  displayName: buildSingleLineSchema(MAX_DISPLAY_NAME_LENGTH, "Enter the child's name."),
  avatarEmoji: z._default(avatarEmojiSchema, null),
});
export type ManagedProfile = z.infer<typeof managedProfileSchema>;

export const addManagedMemberSchema = z.extend(groupInputSchema, managedProfileSchema.shape);
export type AddManagedMemberInput = z.infer<typeof addManagedMemberSchema>;

export const editManagedMemberSchema = z.extend(addManagedMemberSchema, { userId: idSchema });
export type EditManagedMemberInput = z.infer<typeof editManagedMemberSchema>;
