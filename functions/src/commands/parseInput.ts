import { DomainError } from '@tallystar/domain';
import type * as z from 'zod/mini';

/** The error names the field but not its value, which may be a code or a user's text. */
export function parseInput<Input>(schema: z.ZodMiniType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'input';
  throw new DomainError('INVALID_INPUT', `field=${field} failed check=${issue?.code}`, { field });
}
