import * as z from 'zod/mini';
import { idSchema } from './fieldSchemas';

export const emptyInputSchema = z.object({});

export const groupInputSchema = z.object({ groupId: idSchema });
export type GroupInput = z.infer<typeof groupInputSchema>;
