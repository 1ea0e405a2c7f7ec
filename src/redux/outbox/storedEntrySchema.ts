import * as z from 'zod/mini';

const groupScopedSchema = z.object({ groupId: z.string() });
const requestSchema = z.object({ name: z.string(), input: z.object({}) });

/** Checks the outline of a stored entry, which is enough to detect a corrupt value. */
export const storedEntrySchema = z.object({
  id: z.string(),
  sequence: z.number(),
  status: z.enum(['waiting', 'succeeded', 'failed']),
  content: z.union([
    z.object({ type: z.literal('message'), message: groupScopedSchema }),
    z.object({ type: z.enum(['tick', 'proofPhoto']), target: groupScopedSchema }),
    z.object({ type: z.literal('readMark'), readMark: groupScopedSchema }),
    z.object({ type: z.literal('notificationsRead'), notifications: z.array(z.object({})) }),
    z.object({ type: z.enum(['enrollment', 'command']), request: requestSchema }),
    z.object({
      type: z.literal('starCommand'),
      request: requestSchema,
      subjectIds: z.array(z.string()),
    }),
  ]),
});
