import type * as z from 'zod/mini';
import { parseStoredValue } from './parseStoredValue';
import type { UserStorage } from './userStorage';

/** Records under one key each, so a save is small and a corrupt value costs one record. */
export interface RecordStorage<Item extends { id: string }> {
  /** Deletes each corrupt record and counts it. */
  loadRecords(): Promise<{ records: Item[]; corruptCount: number }>;
  saveRecord(record: Item): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

export function openRecordStorage<Item extends { id: string }>(
  storage: UserStorage,
  name: string,
  schema: z.ZodMiniType,
): RecordStorage<Item> {
  return {
    async loadRecords() {
      const items = await storage.listItems(`${name}/`);
      const records: Item[] = [];
      for (const [key, text] of items) {
        const record = parseStoredValue<Item>(text, schema);
        if (record) {
          records.push(record);
        } else {
          await storage.removeItem(key);
        }
      }
      return { records, corruptCount: items.length - records.length };
    },
    saveRecord: record => storage.setItem(`${name}/${record.id}`, JSON.stringify(record)),
    deleteRecord: id => storage.removeItem(`${name}/${id}`),
  };
}
