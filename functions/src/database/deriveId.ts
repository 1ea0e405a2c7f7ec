import { createHash } from 'node:crypto';

/** A 128-bit digest of `parts`. A document named after its cause cannot be created twice. */
export function deriveId(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}
