import type { StorageKeyFields } from '@tallystar/domain';
import type { Database } from '../database/database';
import type { Caller } from '../sessions/caller';

/** An authenticated request for one photo. The caller is not necessarily the uploader. */
export interface MediaContext extends Caller {
  database: Database;
  storageKey: string;
  keyFields: StorageKeyFields;
  now: number;
}
