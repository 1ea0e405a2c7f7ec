import * as z from 'zod/mini';
import { displayNameSchema } from './user';

export const setDisplayNameSchema = z.object({ displayName: displayNameSchema });
export type SetDisplayNameInput = z.infer<typeof setDisplayNameSchema>;
