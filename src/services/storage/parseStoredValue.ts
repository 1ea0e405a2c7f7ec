import type * as z from 'zod/mini';

/** Returns null for a missing or corrupt value. `schema` need not describe all of `Value`. */
export function parseStoredValue<Value>(text: string | null, schema: z.ZodMiniType): Value | null {
  try {
    const value: unknown = JSON.parse(text ?? 'null');
    return schema.safeParse(value).success ? (value as Value) : null;
  } catch {
    return null;
  }
}
