import type { StorageKeyFields } from '@tallystar/domain';
import type { Database } from '../database/database';

/** An authenticated request for one photo. */
export interface MediaContext {
  database: Database;
  /** The caller, who is not necessarily the uploader. */
  userId: string;
  storageKey: string;
  keyFields: StorageKeyFields;
  now: number;
}
