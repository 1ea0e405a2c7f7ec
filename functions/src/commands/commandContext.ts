import type { Group, Membership } from '@tallystar/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../sessions/caller';

export interface CommandContext extends Dependencies, Caller {
  now: number;
  requestId: string;
  /** Digest of the command's name and input. */
  requestHash: string;
}

/** What code shared by commands and scheduled jobs needs. */
export interface TransactionContext {
  database: Database;
  transaction: Transaction;
  now: number;
}

export interface GroupTransactionContext extends TransactionContext {
  group: Group;
}

export type UserCommandContext = CommandContext & TransactionContext;

export interface GroupCommandContext extends UserCommandContext, GroupTransactionContext {
  /** The caller's membership. It is active and has the command's required role. */
  membership: Membership;
  /** The admin who runs the command for a managed member, whose `userId` and `membership` these are. */
  delegateId?: string;
}
