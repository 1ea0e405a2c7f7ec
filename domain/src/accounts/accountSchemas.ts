import * as z from 'zod/mini';
import { avatarEmojiSchema, displayNameSchema } from './user';

export const setDisplayNameSchema = z.object({ displayName: displayNameSchema });
export type SetDisplayNameInput = z.infer<typeof setDisplayNameSchema>;

export const setAvatarEmojiSchema = z.object({ avatarEmoji: avatarEmojiSchema });
export type SetAvatarEmojiInput = z.infer<typeof setAvatarEmojiSchema>;
